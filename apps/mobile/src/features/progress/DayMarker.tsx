import type { DayMark } from '@tokkun/rules';
import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Stack, Text } from '../../ui';

const SIZE = 16;

export type CalendarMark = DayMark | 'imported';

/** Each mark has its own shape, so that none depends on colour. */
const MARKS = {
  trained: { name: 'flame', tone: 'flame', size: SIZE },
  imported: { name: 'download', tone: 'accent', size: SIZE },
  rest: { name: 'remove', tone: 'muted', size: 12 },
  missed: { name: 'close', tone: 'danger', size: SIZE },
  'made-up': { name: 'checkmark', tone: 'done', size: SIZE },
  paused: { name: 'pause', tone: 'muted', size: 13 },
  planned: { name: 'ellipse-outline', tone: 'accent', size: 13 },
} satisfies Partial<Record<CalendarMark, ComponentProps<typeof Icon>>>;

export function DayMarker({ mark }: { mark: CalendarMark }): ReactNode {
  return (
    <Stack align="center" justify="center" style={styles.slot}>
      {mark !== 'blank' && <Icon {...MARKS[mark]} />}
    </Stack>
  );
}

export function MarkLegend({ hasImports }: { hasImports: boolean }): ReactNode {
  const marks = (Object.keys(MARKS) as CalendarMark[]).filter(
    (mark) => hasImports || mark !== 'imported',
  );
  return (
    <Row aria-hidden wrap gap="sm" justify="center">
      {marks.map((mark) => (
        <Row key={mark}>
          <DayMarker mark={mark} />
          <Text variant="caption">{upperFirst(lowerCase(mark))}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ slot: { width: SIZE + 2, height: SIZE + 2 } });
