import { useState, type ReactElement, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { ListGroupItem, SectionHeader } from '@/components/common';
import { screenStyles } from '@/components/layout';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { spacing } from '@/styles';
import { formatDate } from '@/utils/dates';
import { groupEntriesByMonth, type LocalLogEntry } from '@/utils/log/entries';
import { formatHours, sumHours } from '@/utils/log/hours';

import { DeleteEntryDialog } from './DeleteEntryDialog';
import { EntryRow } from './EntryRow';

interface EntryListProps {
  entries: LocalLogEntry[];
  /** Scrolls with the list, above the first month. */
  children: ReactNode;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
}

// In screen heights. Each mounted row holds a gesture handler, so this is below the default of 21.
const RENDER_WINDOW_SIZE = 7;

export function EntryList({ entries, children, emptyState, onRefresh }: EntryListProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const [entryToDelete, setEntryToDelete] = useState<LocalLogEntry | null>(null);

  return (
    <>
      <SectionList
        sections={groupEntriesByMonth(entries)}
        keyExtractor={(entry) => entry.id}
        windowSize={RENDER_WINDOW_SIZE}
        stickySectionHeadersEnabled={false}
        refreshControl={refreshControl}
        contentContainerStyle={screenStyles.gaplessContent}
        ListHeaderComponent={<View style={styles.listHeader}>{children}</View>}
        ListEmptyComponent={emptyState}
        renderSectionHeader={({ section }) => (
          <SectionHeader
            variant="overline"
            title={formatDate(section.key, 'monthYear')}
            detail={`${formatHours(sumHours(section.data))} h`}
            style={styles.monthHeader}
          />
        )}
        renderItem={({ item, index, section }) => (
          <ListGroupItem index={index} itemCount={section.data.length} padded={false}>
            <EntryRow entry={item} onDelete={setEntryToDelete} />
          </ListGroupItem>
        )}
      />
      <DeleteEntryDialog entry={entryToDelete} onClose={() => setEntryToDelete(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md },
  monthHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
