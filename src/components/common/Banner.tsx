import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, sizes, spacing, type Tone } from '@/styles';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export function Banner({ message, title, tone = 'warning', icon, action, style }: BannerProps) {
  const { tones } = useTheme();
  const isError = tone === 'danger';
  useAnnouncement(isError ? (title ?? message) : undefined);

  return (
    <Row style={[styles.banner, { backgroundColor: tones[tone].container }, style]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={tone} />
      <View
        accessible
        role={isError ? 'alert' : 'status'}
        aria-live={isError ? undefined : 'polite'}
        style={styles.texts}
      >
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" weight="medium" tone={tone}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" tone={tone} align="center" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radii.field },
  texts: { flex: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
