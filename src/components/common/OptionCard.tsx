import { makeStyles, radii, spacing } from '@/styles';

import { OptionRow, type OptionRowProps } from './OptionRow';

export function OptionCard({ style, ...optionProps }: OptionRowProps) {
  const styles = useStyles();
  const { role, selected } = optionProps;

  return (
    <OptionRow
      {...optionProps}
      style={[
        styles.card,
        selected && styles.selected,
        selected && role === 'radio' && styles.tinted,
        style,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    minHeight: 68,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  tinted: { backgroundColor: colors.primaryContainer },
}));
