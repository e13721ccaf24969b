import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { BottomSheet, Button, DateField, Text } from '@/components/common';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { useGoalStatus } from '@/hooks/goals/useGoalStatus';
import { useAccount } from '@/hooks/useAccount';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToday } from '@/hooks/useToday';
import { saveAccountChanges } from '@/services/accountService';
import type { Area } from '@/services/api/generated';
import { AREA_LABELS } from '@/utils/areas';
import { CERTIFICATION_ERROR_MESSAGES } from '@/utils/certification/checklistText';
import { addCalendarDays, formatDate, type CalendarDate } from '@/utils/dates';

import { FieldRow } from './FieldRow';

interface ExamDateSheetProps {
  goalId: string;
  area: Area;
  onClose: () => void;
}

/** Sets the exam date of `area` or moves it to a later one. Keeping it gives up the goal. */
export function ExamDateSheet({ goalId, area, onClose }: ExamDateSheetProps) {
  const isOnline = useIsOnline();
  const today = useToday();
  const { examDates } = useAccount();
  const bookedDate = examDates.find((exam) => exam.area === area && exam.date >= today)?.date;
  const [date, setDate] = useState<CalendarDate | null>(null);
  const { setStatus, isSaving } = useGoalStatus(goalId);
  const dateChange = useMutation({
    mutationFn: () => saveAccountChanges({ examDates: [{ area, date }] }),
    onSuccess: onClose,
    onError: useErrorHandler(CERTIFICATION_ERROR_MESSAGES),
  });

  return (
    <BottomSheet
      visible
      overline={`${AREA_LABELS[area]} test`}
      title={bookedDate ? 'Move it to a later date' : 'When is your test?'}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Save date"
            loading={dateChange.isPending}
            disabled={!isOnline || !date}
            onPress={dateChange.mutate}
          />
          {bookedDate && (
            <Button
              label={`Keep ${formatDate(bookedDate)}`}
              variant="textSecondary"
              size="medium"
              loading={isSaving}
              disabled={!isOnline}
              onPress={() => setStatus('dismissed')}
            />
          )}
        </>
      }
    >
      <OfflineBanner detail="Connect to save the date." />
      <Text tone="secondary">
        Book with your testing center first, then enter the date here. Your coach plans back from
        it.
      </Text>
      <FieldRow label="Test date">
        <DateField
          label="Test date"
          value={date}
          minimumDate={bookedDate ? addCalendarDays(bookedDate, 1) : today}
          onChange={setDate}
        />
      </FieldRow>
    </BottomSheet>
  );
}
