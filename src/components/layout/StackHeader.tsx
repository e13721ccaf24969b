import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { spacing } from '@/styles';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  leading?: keyof typeof LEADING_BUTTONS;
  /** Defaults to `navigation.goBack`. */
  onLeadingPress?: () => void;
  /** Transparent buttons, whose own padding aligns them with the screen's gutter. */
  actions?: ReactNode;
  /** Static content, such as a chip, that ends at the screen's gutter. */
  trailing?: ReactNode;
  /** Custom content in the title's position. */
  children?: ReactNode;
}

// The header does not scroll, so its text scales less to leave height for the content.
export const HEADER_MAX_FONT_SCALE = 1.5;

export function StackHeader({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress,
  actions,
  trailing,
  children,
}: StackHeaderProps) {
  const navigation = useNavigation();

  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        {...LEADING_BUTTONS[leading]}
        iconSize={26}
        onPress={onLeadingPress ?? (() => navigation.goBack())}
      />
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            variant="itemTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ? <Row style={[styles.trailing, !actions && styles.gutter]}>{trailing}</Row> : null}
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  titles: { flex: 1 },
  trailing: { paddingLeft: spacing.sm },
  gutter: { paddingRight: spacing.md },
});
