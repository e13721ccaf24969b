import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, CardHeading, Row } from '@/components/common';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useToday';
import { AREA_LABELS } from '@/utils/areas';
import { formatRelativeDate } from '@/utils/dates';

import { ExamDateSheet } from './ExamDateSheet';

/** Asks about the earliest exam date that has passed. Renders nothing when there is none. */
export function DidYouPassCard() {
  const navigation = useNavigation();
  const { examDates, targetAreas, passedAreas } = useAccount();
  const today = useToday();
  const [isRescheduling, setIsRescheduling] = useState(false);
  const exam = examDates.find(
    ({ area, date }) => date < today && targetAreas.includes(area) && !passedAreas.includes(area),
  );
  if (!exam) return null;

  const { area, date } = exam;
  const openForm = (passed: boolean) => navigation.navigate('TestResultForm', { area, passed });

  return (
    <Card testID="did-you-pass">
      <CardHeading
        icon="ribbon-outline"
        title="Did you pass?"
        subtitle={`Your ${AREA_LABELS[area]} test was set for ${formatRelativeDate(date, today)}.`}
      />
      <Button label="Yes, I passed" size="medium" onPress={() => openForm(true)} />
      <Row wrap>
        <Button
          label="Not this time"
          variant="tonal"
          size="medium"
          style={styles.answer}
          onPress={() => openForm(false)}
        />
        <Button
          label="Not taken yet"
          variant="tonal"
          size="medium"
          style={styles.answer}
          onPress={() => setIsRescheduling(true)}
        />
      </Row>
      {isRescheduling && <ExamDateSheet area={area} onClose={() => setIsRescheduling(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1 },
});
