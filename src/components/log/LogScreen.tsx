import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Banner, Button, IconButton } from '@/components/common';
import { Screen, TabHeader } from '@/components/layout';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { UnsentChangesBanner } from '@/components/sync/UnsentChangesBanner';
import { useLogEntries } from '@/hooks/log/useLogEntries';
import type { TabScreenProps } from '@/navigation/routes';
import { syncLog } from '@/services/log/logSync';
import { flushWriteQueue } from '@/services/writeQueue/writeQueue';

import { EmptyLog } from './EmptyLog';
import { EntryList } from './EntryList';
import { ExportSheet } from './ExportSheet';
import { LogFilters } from './LogFilters';
import { LogSkeleton } from './LogSkeleton';
import { TotalsCard } from './TotalsCard';

// In points. On a narrower screen the icon would wrap the header's buttons onto a second line.
const MIN_WIDTH_FOR_EXPORT_ICON = 350;

export function LogScreen({ navigation, route }: TabScreenProps<'Log'>) {
  const { entries, isReadingStorage, hasSynced, syncQuery } = useLogEntries();
  const [isExportVisible, setIsExportVisible] = useState(false);
  const { width } = useWindowDimensions();
  const category = route.params?.category;
  const isMissingSupervisorOnly = route.params?.filter === 'missingSupervisor';
  const hasEntries = entries.length > 0;
  const visibleEntries = entries
    .filter((entry) => !category || entry.category === category)
    .filter((entry) => !isMissingSupervisorOnly || !entry.supervisor);

  function openNewEntry() {
    navigation.navigate('LogEntryForm', { category });
  }

  function renderEmptyList() {
    if (isReadingStorage) return <LogSkeleton />;
    if (!hasSynced && !hasEntries) {
      return <QueryFallback query={syncQuery} skeleton={<LogSkeleton />} />;
    }
    return (
      <EmptyLog
        category={hasEntries ? category : undefined}
        isMissingSupervisorOnly={hasEntries && isMissingSupervisorOnly}
        onAddEntry={openNewEntry}
      />
    );
  }

  const actions = (
    <>
      <Button
        label="Export"
        icon={width < MIN_WIDTH_FOR_EXPORT_ICON ? undefined : 'share-outline'}
        size="pill"
        variant="tonal"
        disabled={!hasEntries}
        onPress={() => setIsExportVisible(true)}
      />
      <IconButton icon="add" label="New entry" variant="muted" onPress={openNewEntry} />
    </>
  );

  return (
    <Screen scroll={false} header={<TabHeader title="Experience" actions={actions} />}>
      <EntryList
        entries={visibleEntries}
        emptyState={renderEmptyList()}
        onRefresh={() => flushWriteQueue().then(syncLog)}
      >
        <OfflineBanner detail="Entries are saved on this phone and sync later." />
        <UnsentChangesBanner />
        {hasEntries && !hasSynced && (
          <Banner tone="neutral" message="Any earlier entries will appear once this phone syncs." />
        )}
        {hasEntries && <TotalsCard entries={entries} />}
        {hasEntries && (
          <LogFilters
            category={category}
            missingSupervisorCount={isMissingSupervisorOnly ? visibleEntries.length : null}
            onChangeCategory={(nextCategory) => navigation.setParams({ category: nextCategory })}
            onShowAll={() => navigation.setParams({ filter: undefined })}
          />
        )}
      </EntryList>
      <ExportSheet visible={isExportVisible} onClose={() => setIsExportVisible(false)} />
    </Screen>
  );
}
