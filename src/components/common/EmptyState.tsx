import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, type Tone } from '@/styles';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  footnote?: string;
  /** For a section of a screen. Otherwise the state is centered in the remaining height. */
  compact?: boolean;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  footnote,
  compact = false,
  children,
  style,
}: EmptyStateProps) {
  const size = compact ? 'medium' : 'large';

  return (
    <View style={[styles.container, !compact && styles.fullHeight, style]}>
      <IconBadge icon={icon} tone={tone} size={size} />
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={compact ? 'section' : 'headline'}
          weight="condensedSemibold"
          align="center"
        >
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button size={size} {...action} />}
      {children}
      {footnote ? (
        <Text variant="secondary" tone="secondary" align="center">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  fullHeight: { flexGrow: 1, paddingVertical: spacing.xxxl },
  texts: { gap: spacing.xs, maxWidth: 320 },
});
