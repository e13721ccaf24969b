import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '@/styles';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  variant?: 'section' | 'overline';
  /** Secondary text at the end of the row. */
  detail?: string;
  expanded?: boolean;
  /** Makes the header a button with a chevron that reflects `expanded`. */
  onToggle?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  variant = 'section',
  detail,
  expanded = false,
  onToggle,
  style,
}: SectionHeaderProps) {
  const content = (
    <>
      <Text
        role="heading"
        variant={variant}
        tone={variant === 'overline' ? 'secondary' : 'default'}
        style={styles.title}
      >
        {title}
      </Text>
      {detail ? (
        <Text variant="secondary" tone="secondary">
          {detail}
        </Text>
      ) : null}
    </>
  );

  if (onToggle) {
    return (
      <Touchable aria-expanded={expanded} onPress={() => onToggle()} style={[styles.toggle, style]}>
        {content}
        <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
      </Touchable>
    );
  }
  return (
    <Row wrap style={[styles.header, style]}>
      {content}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
