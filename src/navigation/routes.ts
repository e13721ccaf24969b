import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Area, LogCategory } from '@/services/api/generated';

export type TabParamList = {
  Home: undefined;
  Goals: { section?: 'goals' | 'certification' } | undefined;
  Assistant: undefined;
  Log: { filter?: 'missingSupervisor'; category?: LogCategory } | undefined;
  Insights: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  UnsentChanges: undefined;

  // Account
  Welcome: undefined;
  SignUp: { email: string } | undefined;
  SignIn: { email: string } | undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  StudyPlan: undefined;
  Settings: undefined;
  Plan: undefined;
  Reminders: undefined;
  TimeZone: undefined;
  Passkeys: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  LegalDocument: { document: 'terms' | 'privacy' };
  /** `limitCode` is the code of the 402 response, or of the limit, that led to the paywall. */
  Paywall: { limitCode?: string; resetAt?: string } | undefined;

  // Practice
  PracticeSetup: undefined;
  QuestionPlayer: { sessionId: string };
  SessionSummary: { sessionId: string };
  AnswerReview: { sessionId: string; missesOnly?: boolean; subtopic?: string };
  DiagnosticIntro: undefined;
  PracticeTestIntro: { area?: Area } | undefined;
  ExamPlayer: { sessionId: string };
  ExamResults: { sessionId: string };
  QuestionLists: undefined;
  QuestionDetail: { questionId: string };
  CoachReport: undefined;

  // Goals
  Recommendations: undefined;
  GoalDetail: { goalId: string };
  GoalForm: { goalId: string } | undefined;
  GoalPreferences: undefined;

  // Certification
  CertificationProfile: undefined;
  ChecklistItemForm: undefined;
  ChecklistItem: { itemId: string };
  TestResultForm: { area: Area; passed?: boolean; resultId?: string };

  // Experience log
  LogEntryForm:
    { entryId?: string; duplicatedEntryId?: string; category?: LogCategory } | undefined;

  // Assistant
  Project: { projectId: string };
  /**
   * Without `conversationId`, the first message starts a conversation in `projectId`, which
   * defaults to the most recent project. `question` is explained as soon as the screen opens.
   */
  Chat: {
    conversationId?: string;
    projectId?: string;
    question?: { questionId: string; chosenIndex: number | null };
  };

  // Insights
  InsightDetail: { insightId: string };
};

export type ScreenProps<Name extends keyof StackParamList> = StackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<StackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
    interface RootParamList extends StackParamList {}
  }
}
