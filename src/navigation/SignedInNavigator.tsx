import { ChatScreen } from '@/components/assistant/ChatScreen';
import { ProjectScreen } from '@/components/assistant/ProjectScreen';
import { PaywallScreen } from '@/components/billing/PaywallScreen';
import { PlanScreen } from '@/components/billing/PlanScreen';
import { CertificationProfileScreen } from '@/components/certification/CertificationProfileScreen';
import { ChecklistItemFormScreen } from '@/components/certification/ChecklistItemFormScreen';
import { ChecklistItemScreen } from '@/components/certification/ChecklistItemScreen';
import { TestResultFormScreen } from '@/components/certification/TestResultFormScreen';
import { CoachReportScreen } from '@/components/coachReport/CoachReportScreen';
import { DiagnosticIntroScreen } from '@/components/exams/DiagnosticIntroScreen';
import { ExamPlayerScreen } from '@/components/exams/ExamPlayerScreen';
import { ExamResultsScreen } from '@/components/exams/ExamResultsScreen';
import { PracticeTestIntroScreen } from '@/components/exams/PracticeTestIntroScreen';
import { GoalDetailScreen } from '@/components/goals/detail/GoalDetailScreen';
import { GoalFormScreen } from '@/components/goals/GoalFormScreen';
import { GoalPreferencesScreen } from '@/components/goals/preferences/GoalPreferencesScreen';
import { RecommendationsScreen } from '@/components/goals/recommendations/RecommendationsScreen';
import { InsightDetailScreen } from '@/components/insights/InsightDetailScreen';
import { LegalDocumentScreen } from '@/components/legal/LegalDocumentScreen';
import { LogEntryFormScreen } from '@/components/log/LogEntryFormScreen';
import { AnswerReviewScreen } from '@/components/practice/AnswerReviewScreen';
import { PracticeSetupScreen } from '@/components/practice/PracticeSetupScreen';
import { QuestionPlayerScreen } from '@/components/practice/QuestionPlayerScreen';
import { SessionSummaryScreen } from '@/components/practice/SessionSummaryScreen';
import { QuestionDetailScreen } from '@/components/questions/QuestionDetailScreen';
import { QuestionListsScreen } from '@/components/questions/QuestionListsScreen';
import { ChangePasswordScreen } from '@/components/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/components/settings/DeleteAccountScreen';
import { PasskeysScreen } from '@/components/settings/PasskeysScreen';
import { RemindersScreen } from '@/components/settings/RemindersScreen';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { TimeZoneScreen } from '@/components/settings/TimeZoneScreen';
import { StudyPlanScreen } from '@/components/studyPlan/StudyPlanScreen';
import { UnsentChangesScreen } from '@/components/sync/UnsentChangesScreen';

import { MainTabs } from './MainTabs';
import { MODAL_OPTIONS, Stack, STACK_OPTIONS } from './stack';

export function SignedInNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="LogEntryForm" component={LogEntryFormScreen} />
      <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
      <Stack.Screen name="StudyPlan" component={StudyPlanScreen} />
      <Stack.Screen name="CoachReport" component={CoachReportScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="PracticeSetup" component={PracticeSetupScreen} />
      <Stack.Screen
        name="QuestionPlayer"
        component={QuestionPlayerScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen
        name="SessionSummary"
        component={SessionSummaryScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen name="AnswerReview" component={AnswerReviewScreen} />
      <Stack.Screen name="DiagnosticIntro" component={DiagnosticIntroScreen} />
      <Stack.Screen name="PracticeTestIntro" component={PracticeTestIntroScreen} />
      <Stack.Screen name="ExamPlayer" component={ExamPlayerScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="ExamResults" component={ExamResultsScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="QuestionLists" component={QuestionListsScreen} />
      <Stack.Screen name="QuestionDetail" component={QuestionDetailScreen} />
      <Stack.Screen name="Project" component={ProjectScreen} />
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="InsightDetail" component={InsightDetailScreen} />
      <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="Recommendations" component={RecommendationsScreen} />
      <Stack.Screen name="GoalDetail" component={GoalDetailScreen} />
      <Stack.Screen name="GoalForm" component={GoalFormScreen} />
      <Stack.Screen name="GoalPreferences" component={GoalPreferencesScreen} />
      <Stack.Screen name="CertificationProfile" component={CertificationProfileScreen} />
      <Stack.Screen name="ChecklistItem" component={ChecklistItemScreen} />
      <Stack.Screen name="ChecklistItemForm" component={ChecklistItemFormScreen} />
      <Stack.Screen name="TestResultForm" component={TestResultFormScreen} />
    </Stack.Navigator>
  );
}
