import { useNavigation } from '@react-navigation/native';
import type { StoryScene } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import type { ChapterView } from '../../queries/game/readStory';
import { space } from '../../theme/tokens';
import { useTerms } from '../../theme/useTerms';
import { Badge, Card, Icon, Row, Stack, Text, Touchable } from '../../ui';
import { formatCount } from '../../utils/format';
import { Medal } from '../character/Medal';
import { Tally } from '../quests/Tally';
import { PathStop, stopRowStyle } from './PathStop';
import { rewardText } from './rewardText';
import { LockedRow, SceneStop } from './SceneStop';

interface ChapterStopProps {
  chapter: ChapterView;
  /** The chapter's own scene, then its interludes. */
  scenes: StoryScene[];
}

export function ChapterStop({
  chapter,
  scenes: [scene, ...interludes],
}: ChapterStopProps): ReactNode {
  const { number, status } = chapter;
  return (
    <>
      <PathStop
        isUnlocked={status !== 'locked'}
        marker={<Medal mark={String(number)} status={status} />}
      >
        <Summary chapter={chapter} isNew={scene?.status === 'new'} />
      </PathStop>
      {status === 'active' &&
        interludes.map((interlude) => <SceneStop key={interlude.id} scene={interlude} />)}
      {status === 'done' && interludes.length > 0 && <PastInterludes interludes={interludes} />}
    </>
  );
}

/** Collapsed unless one is new, so that the path stays short. */
function PastInterludes({ interludes }: { interludes: StoryScene[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(interludes.some(({ status }) => status === 'new'));
  return (
    <>
      <PathStop isUnlocked>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={stopRowStyle}
        >
          <Text tone="accent">{formatCount(interludes.length, 'interlude')}</Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} tone="accent" />
        </Touchable>
      </PathStop>
      {isExpanded && interludes.map((scene) => <SceneStop key={scene.id} scene={scene} />)}
    </>
  );
}

function Summary({ chapter, isNew }: { chapter: ChapterView; isNew: boolean }): ReactNode {
  const navigation = useNavigation();
  const { number, status, title, objective, progress, unit, reward } = chapter;
  const name = `${useTerms().capitalTerm('chapter')} ${number}`;
  const openChapter = (): void => navigation.navigate('Chapter', { number });
  const badge = isNew && <Badge label="New" tone="gold" />;

  if (status === 'locked') return <LockedRow label={name} />;
  if (status === 'done') {
    return (
      <Touchable onPress={openChapter} style={stopRowStyle}>
        <Stack grow>
          <Text variant="figure">{title}</Text>
          <Text variant="caption">Done · {rewardText(reward)}</Text>
        </Stack>
        {badge || <Icon name="checkmark-circle" size={18} tone="done" />}
      </Touchable>
    );
  }
  return (
    <Card onPress={openChapter} tone="accent" gap="sm" style={{ marginVertical: space.xs }}>
      <Row gap="xs">
        <Text variant="label" grow>
          {name}
        </Text>
        {badge}
        <Icon name="chevron-forward" size={14} tone="accent" />
      </Row>
      <Text variant="heading">{title}</Text>
      <Text tone="muted">{objective.label}</Text>
      <Tally progress={progress} target={objective.target} unit={unit} />
    </Card>
  );
}
