import { View } from 'react-native';

import { Icon } from '@/components/common';
import { useTheme } from '@/contexts/ThemeContext';
import { makeStyles, radii } from '@/styles';

export function CheckBadge() {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.badge}>
      <Icon name="checkmark" size={22} color={colors.successContainer} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
}));
