import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radii, spacing, type Tone } from '@/styles';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A static status badge. */
export function Chip({ label, tone = 'neutral', icon, style }: ChipProps) {
  const { tones } = useTheme();

  // The outer row keeps the chip at its content width inside a column.
  return (
    <Row style={[styles.container, style]}>
      <Row gap="xs" style={[styles.chip, { backgroundColor: tones[tone].container }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="caption" weight="semibold" tone={tone} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    minHeight: 26,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
