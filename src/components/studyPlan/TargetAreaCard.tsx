import { Chip, DateField, OptionCard, Row } from '@/components/common';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useToday } from '@/hooks/useToday';
import type { Area } from '@/services/api/generated';
import { AREA_LABELS } from '@/utils/areas';
import type { CalendarDate } from '@/utils/dates';

interface TargetAreaCardProps {
  area: Area;
  isSelected: boolean;
  isPassed: boolean;
  examDate: CalendarDate | null;
  onToggle: () => void;
  onExamDateChange: (date: CalendarDate | null) => void;
}

export function TargetAreaCard({
  area,
  isSelected,
  isPassed,
  examDate,
  onToggle,
  onExamDateChange,
}: TargetAreaCardProps) {
  const today = useToday();
  const isLargeText = useIsLargeText();

  function renderExamStatus() {
    if (isPassed) return <Chip label="Passed" tone="success" icon="checkmark" />;
    if (!isSelected) return null;
    return (
      <DateField
        label={`${AREA_LABELS[area]} exam date`}
        value={examDate}
        minimumDate={today}
        onChange={onExamDateChange}
        onClear={() => onExamDateChange(null)}
      />
    );
  }
  const examStatus = renderExamStatus();

  return (
    <>
      <OptionCard
        role="checkbox"
        title={AREA_LABELS[area]}
        selected={isSelected}
        onPress={onToggle}
        action={!isLargeText && examStatus}
      />
      {isLargeText && examStatus && <Row justify="flex-end">{examStatus}</Row>}
    </>
  );
}
