import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { makeStyles, sizes, spacing } from '@/styles';
import { playHaptic } from '@/utils/haptics';

type TabRoute = BottomTabBarProps['state']['routes'][number];

const ICON_SIZE = 24;
// iOS has no trait for the `tab` role, so VoiceOver would announce a tab as static text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

// Five labels share one row, so they cannot scale to 200%.
const LABEL_MAX_FONT_SCALE = 1.2;

/** Pass it as an element, because it uses hooks: `tabBar={(props) => <TabBar {...props} />}`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route: TabRoute, isFocused: boolean) {
    playHaptic('selection');
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const title = options?.title ?? route.name;
        const isFocused = index === state.index;
        const color = isFocused ? colors.primary : colors.textSecondary;
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={title}
            aria-selected={isFocused}
            onPress={() => selectTab(route, isFocused)}
            style={styles.tab}
          >
            {options?.tabBarIcon?.({ focused: isFocused, color, size: ICON_SIZE })}
            <Text
              variant="tabLabel"
              weight={isFocused ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: sizes.button, paddingTop: spacing.sm },
}));
