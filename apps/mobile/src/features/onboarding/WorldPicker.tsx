import type { World } from '@tokkun/contract';
import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../../theme/tokens';
import { Row, Scene, Stack, Text, Touchable } from '../../ui';
import { useCatalog } from '../data';

interface WorldPickerProps {
  value: string | null;
  onChange(themeId: string): void;
}

export function WorldPicker({ value, onChange }: WorldPickerProps): ReactNode {
  return (
    <Stack role="radiogroup" aria-label="World" gap="sm">
      {chunk(useCatalog().themes, 3).map((worlds, row) => (
        <Row key={row} gap="sm" align="stretch">
          {worlds.map((world) => (
            <WorldCard
              key={world.id}
              world={world}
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
  selected,
  onSelect,
}: {
  world: World;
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
      <Scene world={world} sealSize={78} sealTop={44} style={styles.scene} />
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
  scene: { height: 96 },
  caption: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingLeft: space.sm,
    paddingBottom: space.sm,
    paddingTop: 2,
  },
  name: { fontSize: 14, lineHeight: 16 },
});
