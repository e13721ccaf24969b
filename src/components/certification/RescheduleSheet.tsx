import { useMutation } from '@tanstack/react-query';

import { BottomSheet, Button, Text } from '@/components/common';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useIsOnline } from '@/hooks/useIsOnline';
import { saveAccountChanges } from '@/services/accountService';
import type { Area } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { AREA_LABELS } from '@/utils/areas';
import { CERTIFICATION_ERROR_MESSAGES } from '@/utils/certification/checklistText';
import { formatShortDate, type CalendarDate } from '@/utils/dates';

import { UpcomingDateRow } from './DateRows';

interface RescheduleSheetProps {
  area: Area;
  visible: boolean;
  onClose: () => void;
}

/** Replaces or removes the exam date of `area`. */
export function RescheduleSheet({ area, visible, onClose }: RescheduleSheetProps) {
  const isOnline = useIsOnline();
  const { mutate: saveExamDate, isPending } = useMutation({
    mutationFn: (date: CalendarDate | null) => saveAccountChanges({ examDates: [{ area, date }] }),
    onSuccess(_, date) {
      onClose();
      showToast({ message: date ? `Test moved to ${formatShortDate(date)}` : 'Test date removed' });
    },
    onError: useErrorHandler(CERTIFICATION_ERROR_MESSAGES),
  });

  return (
    <BottomSheet
      visible={visible}
      overline={`${AREA_LABELS[area]} test`}
      title="When will you take it?"
      onClose={onClose}
      footer={
        <Button
          label="I don’t have a date yet"
          variant="tonal"
          loading={isPending}
          disabled={!isOnline}
          onPress={() => saveExamDate(null)}
        />
      }
    >
      <OfflineBanner detail="Connect to change the date." />
      <Text tone="secondary">Your coach plans back from this date.</Text>
      <UpcomingDateRow
        label="New test date"
        value={null}
        disabled={!isOnline || isPending}
        onChange={saveExamDate}
      />
    </BottomSheet>
  );
}
