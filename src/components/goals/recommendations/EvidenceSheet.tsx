import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AiNotice, BottomSheet, Button, Divider, Icon, Row, Text } from '@/components/common';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import type { AcceptanceRequest, GoalReminder, Recommendation } from '@/services/api/generated';
import { spacing } from '@/styles';
import { resolvePlan, type PlanChoice } from '@/utils/goals/plan';

import { EVIDENCE_ICONS } from '../goalIcons';
import { PlanFields } from '../PlanFields';
import { ReminderRow } from '../ReminderRow';
import { GoalForecast } from './GoalForecast';

interface EvidenceSheetProps {
  recommendation: Recommendation;
  disabled: boolean;
  isAccepting: boolean;
  onAccept: (request: AcceptanceRequest) => void;
  onClose: () => void;
}

/** "Why this?": the evidence for a recommendation, and its size, due date and reminder. */
export function EvidenceSheet(props: EvidenceSheetProps) {
  const { recommendation, disabled, isAccepting, onAccept, onClose } = props;
  const { title, evidence, chart, sizes } = recommendation;
  const [choice, setChoice] = useState<PlanChoice>(recommendation);
  const [reminder, setReminder] = useState<GoalReminder | null>(null);
  const plan = resolvePlan(sizes, choice);
  if (!plan) return null;

  const request = { targetValue: plan.targetValue, dueDate: plan.dueDate, reminder };

  return (
    <BottomSheet
      visible
      overline="Why this goal"
      title={title}
      onClose={onClose}
      footer={
        <>
          <AiNotice />
          <Button
            label="Accept goal"
            loading={isAccepting}
            disabled={disabled}
            onPress={() => onAccept(request)}
          />
        </>
      }
    >
      <OfflineBanner detail="Connect to accept this goal." />
      <View style={styles.evidence}>
        {evidence.map(({ topic, label, value }) => (
          <Row key={label} accessible gap="md">
            <Icon name={EVIDENCE_ICONS[topic]} tone="secondary" />
            <Text style={styles.evidenceLabel}>{label}</Text>
            <Text variant="number" align="right" style={styles.evidenceValue}>
              {value}
            </Text>
          </Row>
        ))}
      </View>
      <Divider />
      {chart && <GoalForecast chart={chart} plan={plan} />}
      <Text role="heading" variant="itemTitle">
        {plan.text}
      </Text>
      <PlanFields
        sizes={sizes}
        plan={plan}
        onChange={(changes) => setChoice({ ...choice, ...changes })}
      >
        <ReminderRow value={reminder} onChange={setReminder} />
      </PlanFields>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  evidence: { gap: spacing.sm },
  evidenceLabel: { flex: 1 },
  evidenceValue: { maxWidth: '50%' },
});
