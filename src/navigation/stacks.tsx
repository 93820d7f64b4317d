import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { OnboardingScreen } from '@/screens/auth/OnboardingScreen';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { GamesScreen } from '@/screens/games/menu/GamesScreen';
import { GameRoundScreen } from '@/screens/games/round/GameRoundScreen';
import { MistakeHistoryScreen } from '@/screens/profile/mistakes/MistakeHistoryScreen';
import { MistakeScreen } from '@/screens/profile/mistakes/MistakeScreen';
import { LibraryScreen } from '@/screens/read/library/LibraryScreen';
import { PasteTextScreen } from '@/screens/read/paste/PasteTextScreen';
import { ReaderScreen } from '@/screens/read/reader/ReaderScreen';
import { CreditsScreen } from '@/screens/settings/about/CreditsScreen';
import { PrivacyScreen } from '@/screens/settings/about/PrivacyScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ShopScreen } from '@/screens/shop/ShopScreen';
import { ConversationScreen } from '@/screens/speak/conversation/ConversationScreen';
import { PronunciationDrillScreen } from '@/screens/speak/drill/PronunciationDrillScreen';
import { ConversationHistoryScreen } from '@/screens/speak/history/ConversationHistoryScreen';
import { TranscriptScreen } from '@/screens/speak/history/TranscriptScreen';
import { PersonasScreen } from '@/screens/speak/personas/PersonasScreen';
import { ScenarioPickerScreen } from '@/screens/speak/personas/ScenarioPickerScreen';
import { ConversationSummaryScreen } from '@/screens/speak/summary/ConversationSummaryScreen';
import { DiscoverScreen } from '@/screens/wordbook/discover/DiscoverScreen';
import { WordScreen } from '@/screens/wordbook/entry/WordScreen';
import { WordFormScreen } from '@/screens/wordbook/form/WordFormScreen';
import { ReviewScreen } from '@/screens/wordbook/review/ReviewScreen';
import { EditorScreen } from '@/screens/write/editor/EditorScreen';
import { FeedbackScreen } from '@/screens/write/feedback/FeedbackScreen';
import { WritingTasksScreen } from '@/screens/write/tasks/WritingTasksScreen';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const SCREEN_OPTIONS = { headerShown: false };
/** For a screen that has Close in place of Back. */
const FLOW_OPTIONS = { animation: 'slide_from_bottom' } as const;

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}

export function OnboardingStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
    </Stack.Navigator>
  );
}

export function MainStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="MistakeHistory" component={MistakeHistoryScreen} />
      <Stack.Screen name="Mistake" component={MistakeScreen} />
      <Stack.Screen name="WritingTasks" component={WritingTasksScreen} />
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="Games" component={GamesScreen} />
      <Stack.Screen name="GameRound" component={GameRoundScreen} options={FLOW_OPTIONS} />
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="PasteText" component={PasteTextScreen} />
      <Stack.Screen name="Reader" component={ReaderScreen} />
      <Stack.Screen name="Personas" component={PersonasScreen} />
      <Stack.Screen name="ScenarioPicker" component={ScenarioPickerScreen} />
      <Stack.Screen name="Conversation" component={ConversationScreen} />
      <Stack.Screen name="ConversationSummary" component={ConversationSummaryScreen} />
      <Stack.Screen name="ConversationHistory" component={ConversationHistoryScreen} />
      <Stack.Screen name="Transcript" component={TranscriptScreen} />
      <Stack.Screen name="PronunciationDrill" component={PronunciationDrillScreen} />
      <Stack.Screen name="Word" component={WordScreen} />
      <Stack.Screen name="WordForm" component={WordFormScreen} options={FLOW_OPTIONS} />
      <Stack.Screen name="Discover" component={DiscoverScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} options={FLOW_OPTIONS} />
      <Stack.Screen name="Shop" component={ShopScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
    </Stack.Navigator>
  );
}
