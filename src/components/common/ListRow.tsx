import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { sizes, spacing, type Tone } from '@/styles';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'style'
> {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Static content before the title. */
  leading?: ReactNode;
  /** Static content after the title. */
  trailing?: ReactNode;
  /** A control at the end of the row, outside the row's own touch target. */
  action?: ReactNode;
  onPress?: () => void;
  showChevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  titleLineCount?: number;
}

/** Has no horizontal padding: its `ListGroup`, card or sheet provides that. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconTone,
  leading,
  trailing,
  action,
  onPress,
  showChevron = onPress !== undefined && !action,
  destructive = false,
  disabled = false,
  titleLineCount,
  style,
  ...accessibilityProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const contentStyle = [
    styles.content,
    isLargeText && styles.wrappingContent,
    disabled && styles.disabled,
  ];
  const content = (
    <>
      {leading}
      {icon && <IconBadge icon={icon} tone={destructive ? 'danger' : iconTone} />}
      <View style={[styles.titles, isLargeText && styles.wideTitles]}>
        <Text
          variant="itemTitle"
          tone={destructive ? 'danger' : 'default'}
          numberOfLines={titleLineCount}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text tone="secondary" align="right" style={!isLargeText && styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {showChevron && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </>
  );

  return (
    <Row wrap={isLargeText} style={style}>
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          disabled={disabled}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View {...accessibilityProps} style={contentStyle}>
          {content}
        </View>
      )}
      {action ? <View style={!isLargeText && styles.action}>{action}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.md,
  },
  disabled: { opacity: 0.5 },
  titles: { flex: 1 },
  // At large text sizes, an item that would narrow the title wraps to the next line.
  wrappingContent: { flexWrap: 'wrap', flexBasis: '70%' },
  wideTitles: { flexBasis: '50%' },
  value: { maxWidth: '45%' },
  action: { maxWidth: '60%' },
});
