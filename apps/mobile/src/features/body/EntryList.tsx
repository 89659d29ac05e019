import { getMeasurementScale, type Measurement, type MeasurementKind } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { readMeasurementsPage } from '../../queries/body/readBody';
import { Icon, ListRow, Row, Stack, Text, screenPadding } from '../../ui';
import { formatDate } from '../../utils/format';
import { Loaded, usePagedRead, useUnit } from '../data';

interface EntryListProps {
  kind: MeasurementKind;
  /** Scrolls away above the entries, and stays mounted while those of another kind load. */
  children: ReactNode;
  onEdit(entry: Measurement): void;
}

export function EntryList({ kind, children, onEdit }: EntryListProps): ReactNode {
  const { format } = getMeasurementScale(kind, useUnit());
  const read = usePagedRead(readMeasurementsPage, kind);
  const entries = read.data ?? [];
  return (
    <FlatList
      data={entries}
      keyExtractor={({ day }) => day}
      onEndReached={() => read.hasNextPage && read.fetchNextPage({ cancelRefetch: false })}
      ListHeaderComponent={
        <Stack gap="lg" style={[screenPadding, { paddingBottom: 0 }]}>
          {children}
          {entries.length > 0 && (
            <Text variant="label" role="heading">
              Entries
            </Text>
          )}
        </Stack>
      }
      ListEmptyComponent={<Loaded read={read}>{() => null}</Loaded>}
      renderItem={({ item }) => (
        <ListRow
          title={formatDate(item.day)}
          right={
            <Row gap="sm">
              <Text variant="figure">{format(item.value)}</Text>
              <Icon name="chevron-forward" size={16} tone="muted" />
            </Row>
          }
          onPress={() => onEdit(item)}
        />
      )}
    />
  );
}
