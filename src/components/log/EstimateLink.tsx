import { useNavigation } from '@react-navigation/native';

import { Icon, Text, Touchable } from '@/components/common';
import { makeStyles, sizes, spacing } from '@/styles';
import { AREA_CATEGORIES } from '@/utils/log/categories';
import { HOURS_PER_MONTH, type ExperienceEstimate } from '@/utils/log/estimate';
import { pluralize } from '@/utils/pluralize';

function explainEstimate({
  soughtRatings,
  priorMonths,
  missingCategories,
}: ExperienceEstimate): string {
  const [firstRating, secondRating] = soughtRatings;
  const countedWork =
    firstRating && !secondRating ? ` of general or ${AREA_CATEGORIES[firstRating]} work` : '';
  const priorText = priorMonths > 0 ? `, plus ${pluralize(priorMonths, 'earlier month')}` : '';
  const sentences = [
    missingCategories.length > 0 && `You still need ${missingCategories.join(' and ')} work.`,
    `An estimate at ${HOURS_PER_MONTH} h${countedWork} a month${priorText}.`,
    'An FAA inspector decides.',
  ];
  return sentences.filter(Boolean).join(' ');
}

/** The last row of the totals card. Without `estimate`, it offers to set one up. */
export function EstimateLink({ estimate }: { estimate: ExperienceEstimate | null }) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Touchable
      accessibilityHint="Opens how you qualify and your earlier months"
      onPress={() => navigation.navigate('CertificationProfile')}
      style={styles.link}
    >
      <Text variant="caption" tone="secondary" style={styles.explanation}>
        {estimate
          ? explainEstimate(estimate)
          : 'Qualifying by work experience? Track your progress toward 18 or 30 months.'}
      </Text>
      <Text variant="label" tone="primary">
        {estimate ? 'Adjust' : 'Set up'}
      </Text>
      <Icon name="chevron-forward" size={16} tone="primary" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceMuted,
  },
  explanation: { flex: 1, marginRight: spacing.md },
}));
