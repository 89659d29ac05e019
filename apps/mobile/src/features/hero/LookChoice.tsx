import {
  getFeatureLabel,
  listLookOptions,
  PORTRAIT_VIEW_BOXES,
  type HeroLook,
  type LookFeature,
  type LookOption,
  type ViewBox,
} from '@tokkun/art';
import { useDeferredValue, useMemo, type ReactNode } from 'react';

import { Section } from '../../ui';
import { PortraitTile } from './PortraitTile';
import { Swatches } from './Swatches';
import { TileRow } from './TileRow';

const TILE_WIDTH = 76;
const VIEW_BOXES: Partial<Record<LookFeature, ViewBox>> = {
  hairStyle: PORTRAIT_VIEW_BOXES.shoulders,
  build: PORTRAIT_VIEW_BOXES.torso,
};

interface LookChoiceProps {
  feature: LookFeature;
  look: HeroLook;
  onChange(look: HeroLook): void;
}

/** One feature's options: swatches for a colour, and otherwise pictures of the hero. */
export function LookChoice({ feature, look, onChange }: LookChoiceProps): ReactNode {
  const label = getFeatureLabel(feature);
  // The large portrait is redrawn first, and the tiles after it.
  const tileLook = useDeferredValue(look);
  const options = useMemo(
    () =>
      listLookOptions(feature).map((option) => ({
        ...option,
        look: { ...tileLook, [feature]: option.id },
      })),
    [feature, tileLook],
  );
  const selectOption = (id: LookOption['id']): void => onChange({ ...look, [feature]: id });

  return (
    <Section title={label}>
      {options.every(({ color }) => color) ? (
        <Swatches label={label} options={options} value={look[feature]} onChange={selectOption} />
      ) : (
        <TileRow
          role="radiogroup"
          label={label}
          items={options}
          tileWidth={TILE_WIDTH}
          initialIndex={options.findIndex(({ id }) => id === look[feature])}
          renderTile={(option) => (
            <PortraitTile
              role="radio"
              label={option.label}
              hero={{ look: option.look, rank: 'E' }}
              viewBox={VIEW_BOXES[feature] ?? PORTRAIT_VIEW_BOXES.face}
              width={TILE_WIDTH}
              isSelected={option.id === look[feature]}
              onPress={() => selectOption(option.id)}
            />
          )}
        />
      )}
    </Section>
  );
}
