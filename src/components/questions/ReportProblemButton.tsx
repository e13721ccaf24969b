import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components/common';
import type { BankQuestion } from '@/services/api/generated';
import { sizes } from '@/styles';

import { ReportProblemSheet } from './ReportProblemSheet';

export function ReportProblemButton({ question }: { question: BankQuestion }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <Text variant="secondary" weight="semibold" tone="primary">
          Report a problem
        </Text>
      </Touchable>
      {isSheetOpen && (
        <ReportProblemSheet question={question} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
