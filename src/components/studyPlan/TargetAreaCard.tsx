import { useWindowDimensions } from 'react-native';

import { Chip, DateField, OptionCard, Row } from '@/components/common';
import { useToday } from '@/hooks/useToday';
import type { Area } from '@/services/api/generated';
import { AREA_LABELS } from '@/utils/areas';
import type { CalendarDate } from '@/utils/dates';

// The window widths from which "Powerplant" and its date fit on one line, at a font scale of 1.
const MIN_ROW_WIDTH = 320;
const MIN_ROW_WIDTH_WITH_YEAR = 360;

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
  const { width, fontScale } = useWindowDimensions();
  const showsYear = examDate !== null && examDate.slice(0, 4) !== today.slice(0, 4);
  const isStacked = width / fontScale < (showsYear ? MIN_ROW_WIDTH_WITH_YEAR : MIN_ROW_WIDTH);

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
        action={!isStacked && examStatus}
      />
      {isStacked && examStatus && <Row justify="flex-end">{examStatus}</Row>}
    </>
  );
}
