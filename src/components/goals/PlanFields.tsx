import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateField, ListRow, SegmentedControl } from '@/components/common';
import type { GoalSizeOption } from '@/services/api/generated';
import { spacing } from '@/styles';
import type { GoalPlan, PlanChoice } from '@/utils/goals/plan';

import { EstimateChips } from './EstimateChips';

interface PlanFieldsProps {
  sizes: GoalSizeOption[];
  plan: GoalPlan;
  onChange: (changes: Partial<PlanChoice>) => void;
  /** More rows, after the due date. */
  children?: ReactNode;
}

/** The size and due date of a goal, with the estimate for them. */
export function PlanFields({ sizes, plan, onChange, children }: PlanFieldsProps) {
  return (
    <View style={styles.fields}>
      {sizes.length > 1 && (
        <SegmentedControl
          label="Size"
          options={sizes.map(({ targetValue, label }) => ({ value: targetValue, label }))}
          value={plan.targetValue}
          onChange={(targetValue) => onChange({ targetValue })}
        />
      )}
      <EstimateChips estimate={plan} />
      <View>
        <ListRow
          title="Due"
          action={
            <DateField
              label="Due date"
              dateFormat="weekdayMonthDay"
              value={plan.dueDate}
              minimumDate={plan.earliestDueDate}
              maximumDate={plan.latestDueDate}
              onChange={(dueDate) => onChange({ dueDate })}
            />
          }
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
