import { StyleSheet, View } from 'react-native';

import { AiNotice, Banner, BottomSheet, Text } from '@/components/common';
import { spacing } from '@/styles';
import { FORECAST_LABELS, PASS_SCORE, READY_SCORE } from '@/utils/progress/forecast';

const LABEL_MEANINGS = [
  { ...FORECAST_LABELS.likely_pass, meaning: `the whole range is ${PASS_SCORE}% or more.` },
  { ...FORECAST_LABELS.borderline, meaning: `the range crosses ${PASS_SCORE}%.` },
  { ...FORECAST_LABELS.not_yet, meaning: `the whole range is below ${PASS_SCORE}%.` },
];

interface ScoreExplanationSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function ScoreExplanationSheet({ visible, onClose }: ScoreExplanationSheetProps) {
  return (
    <BottomSheet visible={visible} onClose={onClose} title="Readiness and forecast">
      <View style={styles.section}>
        <Text role="heading" variant="itemTitle">
          Readiness is your recent practice
        </Text>
        <Text tone="secondary">
          It averages the subjects on your map and moves with every answer, repeats included. Amber
          starts at 60 and green at 80. It isn’t a test score.
        </Text>
      </View>
      <View style={styles.section}>
        <Text role="heading" variant="itemTitle">
          The forecast is your likely test score
        </Text>
        <Text tone="secondary">
          It rests on your first try at each question, so memorizing answers barely moves it. Your
          score should land in the range about 8 times in 10. Passing takes {PASS_SCORE}%; aim for{' '}
          {READY_SCORE}%.
        </Text>
      </View>
      <View style={styles.section}>
        {LABEL_MEANINGS.map(({ text, tone, meaning }) => (
          <Text key={text} tone="secondary">
            <Text weight="semibold" tone={tone}>
              {text}:
            </Text>{' '}
            {meaning}
          </Text>
        ))}
      </View>
      <Banner
        tone="primary"
        message="The forecast is an estimate from your practice answers. It has not yet been checked against real test results."
      />
      <AiNotice />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
