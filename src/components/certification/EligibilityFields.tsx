import { StyleSheet, View } from 'react-native';

import { ListGroup, OptionCard, SegmentedControl, SwitchRow, Text } from '@/components/common';
import type { CertificationProfile, EligibilityBasis } from '@/services/api/generated';
import { zEligibilityBasis } from '@/services/api/generated/zod.gen';
import { spacing } from '@/styles';
import { AREA_LABELS } from '@/utils/areas';
import { BASIS_LABELS } from '@/utils/certification/checklistText';

interface EligibilityFieldsProps {
  value: CertificationProfile;
  onChange: (value: CertificationProfile) => void;
}

const BASIS_DESCRIPTIONS: Record<EligibilityBasis, string> = {
  school: 'Student or graduate of a Part 147 school',
  work_experience: '18 months for one rating, 30 for both',
  military: 'Aircraft maintenance in the U.S. forces',
};

const RATING_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'A', label: AREA_LABELS.A },
  { value: 'P', label: AREA_LABELS.P },
] as const;

export function EligibilityFields({ value, onChange }: EligibilityFieldsProps) {
  return (
    <>
      <View role="radiogroup" aria-label="How you qualify" style={styles.group}>
        <Text variant="label">How you qualify</Text>
        {zEligibilityBasis.options.map((basis) => (
          <OptionCard
            key={basis}
            role="radio"
            title={BASIS_LABELS[basis]}
            subtitle={BASIS_DESCRIPTIONS[basis]}
            selected={value.eligibilityBasis === basis}
            onPress={() => onChange({ ...value, eligibilityBasis: basis })}
          />
        ))}
      </View>
      {value.eligibilityBasis === 'military' && (
        <ListGroup>
          <SwitchRow
            title="I have a JSAMTCC certificate"
            subtitle="With this Certificate of Eligibility you need no inspector’s signature."
            value={value.hasJsamtccCertificate}
            onChange={(hasJsamtccCertificate) => onChange({ ...value, hasJsamtccCertificate })}
          />
        </ListGroup>
      )}
      <View style={[styles.group, styles.ratingGroup]}>
        <Text variant="label">Rating you already hold</Text>
        <SegmentedControl
          label="Rating you already hold"
          options={RATING_OPTIONS}
          value={value.heldRating ?? 'none'}
          onChange={(rating) =>
            onChange({ ...value, heldRating: rating === 'none' ? null : rating })
          }
        />
        {value.heldRating && (
          <Text variant="secondary" tone="secondary">
            General and {AREA_LABELS[value.heldRating]} count as passed. Reopen any step that you
            checked off for your first rating.
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  ratingGroup: { marginVertical: spacing.sm },
});
