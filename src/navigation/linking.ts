import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import type { NotificationService } from '@/types/platformServices';

import type { StackParamList } from './routes';

/** Deep links come from the system and from tapped reminders. */
export function createLinkingOptions(
  notifications: NotificationService,
): LinkingOptions<StackParamList> {
  return {
    prefixes: ['longeron://', Linking.createURL('/')],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Home: '',
            Goals: 'goals',
            Assistant: 'assistant',
            Log: 'log',
            Insights: 'insights',
          },
        },
        Paywall: 'premium',
        PracticeSetup: 'practice',
        DiagnosticIntro: 'diagnostic',
        PracticeTestIntro: 'practice-test',
        QuestionLists: 'questions',
        CoachReport: 'coach-report',
        StudyPlan: 'study-plan',
        Settings: 'settings',
        Recommendations: 'recommendations',
        GoalDetail: 'goals/:goalId',
        InsightDetail: 'insights/:insightId',
        LogEntryForm: 'log/entry/:entryId?',
      },
    },
    getInitialURL: async () => (await notifications.getInitialUrl()) ?? Linking.getInitialURL(),
    subscribe(listener) {
      const linkSubscription = Linking.addEventListener('url', ({ url }) => listener(url));
      const unsubscribeFromReminders = notifications.subscribeToUrl(listener);
      return () => {
        linkSubscription.remove();
        unsubscribeFromReminders();
      };
    },
  };
}
