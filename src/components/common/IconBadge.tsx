import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radii, type Tone } from '@/styles';

import { Icon, type IconName } from './Icon';

const ICON_SIZES = { small: 18, medium: 20, large: 42 };

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

export function IconBadge({ icon, tone = 'primary', size = 'medium' }: IconBadgeProps) {
  const { tones } = useTheme();

  return (
    <View style={[styles.badge, styles[size], { backgroundColor: tones[tone].container }]}>
      <Icon name={icon} size={ICON_SIZES[size]} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 32, height: 32, borderRadius: radii.tile },
  medium: { width: 40, height: 40, borderRadius: radii.field },
  large: { width: 88, height: 88, borderRadius: radii.sheet },
});
