import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Row, Text, Touchable } from '@/components/common';
import { sizes, spacing } from '@/styles';

import type { LegalDocumentName } from './legalDocuments';

export function LegalLinks() {
  return (
    <Row gap="xs" justify="center" style={styles.row}>
      <LegalLink document="terms" label="Terms" />
      <Text aria-hidden variant="caption" tone="secondary">
        ·
      </Text>
      <LegalLink document="privacy" label="Privacy" />
    </Row>
  );
}

function LegalLink({ document, label }: { document: LegalDocumentName; label: string }) {
  const navigation = useNavigation();

  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('LegalDocument', { document })}
      style={styles.link}
    >
      <Text variant="caption" weight="medium" tone="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than the text, and extend into the surrounding padding.
  row: { marginVertical: -spacing.sm },
  link: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
});
