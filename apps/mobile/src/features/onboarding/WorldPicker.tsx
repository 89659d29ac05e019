import { PORTRAIT_VIEW_BOXES } from '@tokkun/art';
import type { World } from '@tokkun/contract';
import chunk from 'lodash/chunk';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../../theme/tokens';
import {
  Backdrop,
  EdgeFade,
  HeroPortrait,
  Row,
  Stack,
  Text,
  Touchable,
  type HeroAppearance,
} from '../../ui';
import { useCatalog } from '../data';

const PORTRAIT_WIDTH = 100;

interface WorldPickerProps {
  /** Shown in each world's outfit. */
  hero: HeroAppearance | undefined;
  value: string | null;
  onChange(themeId: string): void;
}

export function WorldPicker({ hero, value, onChange }: WorldPickerProps): ReactNode {
  // Nine portraits are slow to render, so the rest of the screen is shown first.
  const deferredHero = useDeferredValue(hero ?? null, null);
  return (
    <Stack role="radiogroup" aria-label="World" gap="sm">
      {chunk(useCatalog().themes, 3).map((worlds, row) => (
        <Row key={row} gap="sm" align="stretch">
          {worlds.map((world) => (
            <WorldCard
              key={world.id}
              world={world}
              hero={deferredHero}
              selected={world.id === value}
              onSelect={() => onChange(world.id)}
            />
          ))}
        </Row>
      ))}
    </Stack>
  );
}

function WorldCard({
  world,
  hero,
  selected,
  onSelect,
}: {
  world: World;
  hero: HeroAppearance | null;
  selected: boolean;
  onSelect(): void;
}): ReactNode {
  const { accent } = world.palette;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={`${world.name}, ${world.classTitle}`}
      onPress={onSelect}
      style={[styles.card, selected && { borderColor: accent }]}
    >
      <Stack align="center" style={styles.scene}>
        <Backdrop world={world} positionY={0.2} />
        <Stack>
          {hero && (
            <HeroPortrait
              hero={hero}
              world={world}
              expression={selected ? 'fierce' : 'calm'}
              viewBox={PORTRAIT_VIEW_BOXES.bust}
              width={PORTRAIT_WIDTH}
            />
          )}
        </Stack>
        <EdgeFade edge="bottom" size={16} />
      </Stack>
      <Stack style={styles.caption}>
        <Text variant="figure" maxFontSizeMultiplier={1.1} style={styles.name}>
          {world.name}
        </Text>
        <Text variant="caption" style={{ color: accent }}>
          {world.classTitle}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  scene: { height: 104, overflow: 'hidden' },
  caption: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingLeft: space.sm,
    paddingBottom: space.sm,
    paddingTop: 2,
  },
  name: { fontSize: 14, lineHeight: 16 },
});
