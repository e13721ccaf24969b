import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';

import { AssistantScreen } from '@/components/assistant/AssistantScreen';
import { Icon, type IconName } from '@/components/common';
import { GoalsScreen } from '@/components/goals/GoalsScreen';
import { HomeScreen } from '@/components/home/HomeScreen';
import { InsightsScreen } from '@/components/insights/InsightsScreen';
import { TabBar } from '@/components/layout/TabBar';
import { LogScreen } from '@/components/log/LogScreen';
import { OnboardingScreen } from '@/components/studyPlan/OnboardingScreen';
import { useAccount } from '@/hooks/useAccount';

import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

function createIconOptions(focusedIcon: IconName, icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused, color, size }) => (
      <Icon name={focused ? focusedIcon : icon} color={color} size={size} />
    ),
  };
}

/** Onboarding shares the root route with the tabs, so Back never returns to it once it is done. */
export function MainTabs() {
  const { isOnboarded } = useAccount();
  if (!isOnboarded) return <OnboardingScreen />;

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createIconOptions('speedometer', 'speedometer-outline')}
      />
      <Tab.Screen
        name="Goals"
        component={GoalsScreen}
        options={createIconOptions('flag', 'flag-outline')}
      />
      <Tab.Screen
        name="Assistant"
        component={AssistantScreen}
        options={createIconOptions('chatbubbles', 'chatbubbles-outline')}
      />
      <Tab.Screen
        name="Log"
        component={LogScreen}
        options={createIconOptions('construct', 'construct-outline')}
      />
      <Tab.Screen
        name="Insights"
        component={InsightsScreen}
        options={createIconOptions('newspaper', 'newspaper-outline')}
      />
    </Tab.Navigator>
  );
}
