import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Text } from '@/components/common';
import type { MasteryChange } from '@/services/api/generated';
import { spacing } from '@/styles';
import type { QuestionBank } from '@/types/practice';
import { toPercent } from '@/utils/practice/mastery';
import { getSubtopicTitle } from '@/utils/practice/sessionText';

import { ScoreRow, ScoreValue } from './ScoreRow';

const COLLAPSED_ROW_COUNT = 3;

interface MasteryChangesCardProps {
  /** Largest change first. */
  changes: MasteryChange[];
  bank: QuestionBank;
}

export function MasteryChangesCard({ changes, bank }: MasteryChangesCardProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (changes.length === 0) return null;
  // The button is as tall as a row, so it never replaces a single one.
  const isCollapsed = !isExpanded && changes.length > COLLAPSED_ROW_COUNT + 1;
  const visibleChanges = isCollapsed ? changes.slice(0, COLLAPSED_ROW_COUNT) : changes;

  return (
    <Card>
      <Text role="heading" variant="section">
        Mastery changes
      </Text>
      {visibleChanges.map(({ subtopic, scoreBefore, scoreAfter }) => (
        <ScoreRow key={subtopic} title={getSubtopicTitle(bank, subtopic)} score={scoreAfter}>
          <Text variant="secondary" tone="secondary">
            {toPercent(scoreBefore)} →
          </Text>
          <ScoreValue score={scoreAfter} />
        </ScoreRow>
      ))}
      {isCollapsed && (
        <Button
          label={`Show all ${changes.length} subjects`}
          variant="text"
          size="medium"
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  expandButton: { marginVertical: -spacing.sm },
});
