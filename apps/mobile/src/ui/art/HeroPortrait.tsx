import { PORTRAIT_VIEW_BOXES, type ViewBox } from '@tokkun/art';
import { useMemo, type ReactNode } from 'react';

import { useHeroLayers, type HeroArtProps } from './useHeroLayers';
import { VectorArt } from './VectorArt';

export type { HeroAppearance } from './useHeroLayers';

interface HeroPortraitProps extends HeroArtProps {
  /** Defaults to `PORTRAIT_VIEW_BOXES.full`, the only one that is drawn with the aura. */
  viewBox?: ViewBox;
}

/** A still picture of the hero. Decorative. */
export function HeroPortrait({
  viewBox = PORTRAIT_VIEW_BOXES.full,
  ...props
}: HeroPortraitProps): ReactNode {
  const { aura, figure } = useHeroLayers(props);
  const hasAura = viewBox === PORTRAIT_VIEW_BOXES.full;
  const drawing = useMemo(() => (hasAura ? [aura, figure] : figure), [hasAura, aura, figure]);
  return <VectorArt drawing={drawing} viewBox={viewBox} width={props.width} />;
}
