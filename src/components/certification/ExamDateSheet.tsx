import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { BottomSheet, Button, DateField, ListRow, Text } from '@/components/common';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { useAccount } from '@/hooks/useAccount';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToday } from '@/hooks/useToday';
import { saveAccountChanges } from '@/services/accountService';
import type { Area } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { AREA_LABELS } from '@/utils/areas';
import { CERTIFICATION_ERROR_MESSAGES } from '@/utils/certification/checklistText';
import { addCalendarDays, formatShortDate, type CalendarDate } from '@/utils/dates';

interface ExamDateSheetProps {
  area: Area;
  onClose: () => void;
  /** Adds a button that keeps an upcoming date. */
  onKeepDate?: () => void;
}

/** Sets the exam date of `area`, postpones an upcoming one, or replaces or removes a past one. */
export function ExamDateSheet({ area, onClose, onKeepDate }: ExamDateSheetProps) {
  const isOnline = useIsOnline();
  const today = useToday();
  const { examDates } = useAccount();
  // Read once, so that saving does not change the title and buttons of the closing sheet.
  const [initialDate] = useState(examDates.find((exam) => exam.area === area)?.date);
  const [newDate, setNewDate] = useState<CalendarDate | null>(null);
  const upcomingDate = initialDate && initialDate >= today ? initialDate : null;
  const testName = `${AREA_LABELS[area]} test`;

  const dateChange = useMutation({
    mutationFn: (date: CalendarDate | null) => saveAccountChanges({ examDates: [{ area, date }] }),
    onSuccess(_, date) {
      onClose();
      const change = date ? `set for ${formatShortDate(date, today)}` : 'date removed';
      showToast({ message: `${testName} ${change}` });
    },
    onError: useErrorHandler(CERTIFICATION_ERROR_MESSAGES),
  });
  const disabled = !isOnline || dateChange.isPending;
  const secondaryProps = { variant: 'textSecondary', size: 'medium', disabled } as const;

  return (
    <BottomSheet
      visible
      overline={testName}
      title={upcomingDate ? 'Move it to a later date' : 'When will you take it?'}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Save date"
            loading={dateChange.isPending}
            disabled={disabled || !newDate}
            onPress={() => dateChange.mutate(newDate)}
          />
          {upcomingDate && onKeepDate && (
            <Button
              {...secondaryProps}
              label={`Keep ${formatShortDate(upcomingDate, today)}`}
              onPress={onKeepDate}
            />
          )}
          {initialDate && !upcomingDate && (
            <Button
              {...secondaryProps}
              label="I don’t have a date yet"
              onPress={() => dateChange.mutate(null)}
            />
          )}
        </>
      }
    >
      <OfflineBanner detail="Connect to save the date." />
      <Text tone="secondary">
        Book with your testing center, then enter the date here. Your coach plans back from it.
      </Text>
      <ListRow
        title="Test date"
        action={
          <DateField
            label="Test date"
            value={newDate}
            minimumDate={upcomingDate ? addCalendarDays(upcomingDate, 1) : today}
            onChange={setNewDate}
          />
        }
      />
    </BottomSheet>
  );
}
