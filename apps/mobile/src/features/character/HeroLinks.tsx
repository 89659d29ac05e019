import { useNavigation } from '@react-navigation/native';
import { listTechniques, listUnlockedTechniques } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CharacterView } from '../../queries/game/characterView';
import { GEAR_PIECES, readGear } from '../../queries/game/readGear';
import { useWorld } from '../../theme/WorldProvider';
import { Card, Icon, Row, Stack, Text, type IconName } from '../../ui';
import { useRead } from '../data';

export function HeroLinks({
  character: { stats, title },
}: {
  character: CharacterView;
}): ReactNode {
  const navigation = useNavigation();
  const world = useWorld();
  const gear = useRead(readGear).data;
  const techniqueCount = stats.flatMap(({ stat }) => listTechniques(world, stat)).length;
  const unlockedCount = stats.flatMap((stat) => listUnlockedTechniques(world, stat)).length;
  return (
    <Row gap="sm" align="stretch" wrap>
      <LinkTile
        icon="color-palette"
        title="Edit hero"
        subtitle="Name and look"
        onPress={() => navigation.navigate('HeroEditor', { tab: 'Hair' })}
      />
      <LinkTile
        icon="shield-half"
        title="Gear"
        subtitle={gear && `${gear.earnedIds.length} of ${GEAR_PIECES.length}`}
        onPress={() => navigation.navigate('HeroEditor', { tab: 'Gear' })}
      />
      <LinkTile
        icon="flash"
        title="Techniques"
        subtitle={`${unlockedCount} of ${techniqueCount}`}
        onPress={() => navigation.navigate('Techniques')}
      />
      <LinkTile
        icon="trophy"
        title="Titles"
        subtitle={title ?? 'None equipped'}
        onPress={() => navigation.navigate('Titles')}
      />
    </Row>
  );
}

interface LinkTileProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress(): void;
}

function LinkTile({ icon, title, subtitle, onPress }: LinkTileProps): ReactNode {
  return (
    <Card tone="accent" padding="md" onPress={onPress} style={styles.tile}>
      <Row gap="sm">
        <Icon name={icon} tone="accent" />
        <Stack grow>
          <Text variant="strong" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: '40%' } });
