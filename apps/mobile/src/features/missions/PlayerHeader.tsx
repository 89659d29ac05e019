import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../../navigation/types';
import type { MissionView } from '../../queries/game/readMission';
import { colors, radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/WorldProvider';
import { IconButton, Row, Stack, Text } from '../../ui';

interface PlayerHeaderProps {
  mission: MissionView;
  ticked: number;
  index: number;
  /** Controls at the right. */
  children: ReactNode;
}

export function PlayerHeader({ mission, ticked, index, children }: PlayerHeaderProps): ReactNode {
  const navigation = useNavigation<ScreenProps<'MissionPlayer'>['navigation']>();
  const { accent } = usePalette();
  return (
    <Stack>
      <Row gap="xs" style={styles.bar}>
        <IconButton
          icon="chevron-down"
          label="Back"
          accessibilityHint="Home will offer to resume"
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
        <Stack grow>
          <Text variant="figure" role="heading" numberOfLines={1}>
            {mission.name}
          </Text>
          <Text variant="caption">
            {ticked} of {mission.sets.length} sets done
          </Text>
        </Stack>
        {children}
      </Row>
      <Row style={styles.pips}>
        {mission.sets.map(({ id, done }, place) => (
          <View
            key={id}
            style={[
              styles.pip,
              place === index && { backgroundColor: accent },
              done && styles.done,
            ]}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingLeft: space.xs, paddingRight: space.lg },
  pips: { gap: 2, paddingHorizontal: space.lg },
  pip: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: colors.control },
  done: { backgroundColor: colors.done },
});
