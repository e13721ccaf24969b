import { useState } from 'react';

import { SkeletonList } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { MissingRecordScreen } from '@/components/sync/MissingRecordScreen';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { useLogEntries } from '@/hooks/log/useLogEntries';
import { useAccount } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/routes';
import { getToday, type CalendarDate } from '@/utils/dates';
import type { LocalLogEntry } from '@/utils/log/entries';

import { EntryForm } from './EntryForm';

/** The phone's date, unless that is still a future date in the account's time zone. */
function getDefaultDate(accountTimeZone: string): CalendarDate {
  const [deviceToday, accountToday] = [getToday(), getToday(accountTimeZone)];
  return deviceToday < accountToday ? deviceToday : accountToday;
}

export function LogEntryFormScreen({ route }: ScreenProps<'LogEntryForm'>) {
  const { entryId, duplicatedEntryId, category } = route.params ?? {};
  const { timezone } = useAccount();
  const { entries, isReadingStorage, hasSynced, syncQuery } = useLogEntries();

  // Kept in state, so that the form survives the entry's deletion on another device.
  const [source, setSource] = useState<LocalLogEntry>();
  const sourceId = entryId ?? duplicatedEntryId;
  const currentSource = entries.find(({ id }) => id === sourceId);
  if (currentSource && currentSource.id !== source?.id) setSource(currentSource);

  if (isReadingStorage || (sourceId && !source)) {
    return hasSynced && !syncQuery.isFetching ? (
      <MissingRecordScreen
        title="Entry not found"
        message="It may have been deleted on another device."
      />
    ) : (
      <Screen header={<StackHeader title="Entry" />}>
        {isReadingStorage ? <SkeletonList /> : <QueryFallback query={syncQuery} />}
      </Screen>
    );
  }

  const editedEntry = entryId ? source : undefined;
  return (
    <EntryForm
      key={source?.id}
      editedEntry={editedEntry}
      otherEntries={entries.filter(({ id }) => id !== entryId)}
      initialValues={{
        date: editedEntry?.date ?? getDefaultDate(timezone),
        category: source?.category ?? category ?? entries[0]?.category ?? 'airframe',
        task: source?.task ?? '',
        hours: source?.hours.toString() ?? '',
        aircraft: source?.aircraft ?? '',
        supervisor: source?.supervisor ?? '',
        notes: source?.notes ?? '',
      }}
    />
  );
}
