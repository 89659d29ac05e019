import { useNavigation } from '@react-navigation/native';
import { CHAPTER_COUNT } from '@tokkun/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChapterView } from '../../queries/game/readStory';
import { colors, layout, space } from '../../theme/tokens';
import { useTerms } from '../../theme/useTerms';
import { usePalette } from '../../theme/WorldProvider';
import { Card, Icon, Row, Stack, Text, Touchable } from '../../ui';
import { Medal } from '../character/Medal';
import { Tally } from '../quests/Tally';
import { rewardText } from './rewardText';

/** One chapter on the line that runs down the story. */
export function ChapterStop({ chapter }: { chapter: ChapterView }): ReactNode {
  const { number, status } = chapter;
  return (
    <Row gap="md" align="stretch">
      <Stack aria-hidden align="center">
        <Line lit={status !== 'locked'} hidden={number === 1} />
        <Medal mark={String(number)} status={status} />
        <Line lit={status === 'done'} hidden={number === CHAPTER_COUNT} />
      </Stack>
      <Stack grow style={styles.summary}>
        <Summary chapter={chapter} />
      </Stack>
    </Row>
  );
}

function Line({ lit, hidden }: { lit: boolean; hidden: boolean }): ReactNode {
  const { accent } = usePalette();
  return (
    <View style={[styles.line, !hidden && { backgroundColor: lit ? accent : colors.control }]} />
  );
}

/** A locked chapter keeps its title, objective and reward to itself, since they spoil twists. */
function Summary({ chapter }: { chapter: ChapterView }): ReactNode {
  const navigation = useNavigation();
  const { number, status, title, objective, progress, unit, reward } = chapter;
  const name = `${useTerms().capitalTerm('chapter')} ${number}`;
  const read = (): void => navigation.navigate('Chapter', { number });

  if (status === 'locked') {
    return (
      <Row accessible role="group" aria-label={`${name}, locked`} style={styles.row}>
        <Text tone="muted" grow>
          {name}
        </Text>
        <Icon name="lock-closed" size={14} tone="muted" />
      </Row>
    );
  }
  if (status === 'done') {
    return (
      <Touchable onPress={read} style={styles.row}>
        <Stack grow>
          <Text variant="figure">{title}</Text>
          <Text variant="caption">Done · {rewardText(reward)}</Text>
        </Stack>
        <Icon name="checkmark-circle" size={18} tone="done" />
      </Touchable>
    );
  }
  return (
    <Card onPress={read} tone="accent" gap="sm">
      <Row gap="xs">
        <Text variant="label" grow>
          {name}
        </Text>
        <Text variant="label" tone="accent">
          Read
        </Text>
        <Icon name="chevron-forward" size={14} tone="accent" />
      </Row>
      <Text variant="heading">{title}</Text>
      <Text tone="muted">{objective.label}</Text>
      <Tally progress={progress} target={objective.target} unit={unit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, width: 2 },
  summary: { paddingVertical: space.xs },
  row: {
    minHeight: layout.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.lg,
  },
});
