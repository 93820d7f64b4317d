import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { OnboardingScreen } from '@/screens/auth/OnboardingScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { LibraryScreen } from '@/screens/read/library/LibraryScreen';
import { PasteTextScreen } from '@/screens/read/paste/PasteTextScreen';
import { ReaderScreen } from '@/screens/read/reader/ReaderScreen';
import { EditorScreen } from '@/screens/write/editor/EditorScreen';
import { FeedbackScreen } from '@/screens/write/feedback/FeedbackScreen';
import { WritingTasksScreen } from '@/screens/write/tasks/WritingTasksScreen';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const SCREEN_OPTIONS = { headerShown: false };

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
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
      <Stack.Screen name="WritingTasks" component={WritingTasksScreen} />
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="PasteText" component={PasteTextScreen} />
      <Stack.Screen name="Reader" component={ReaderScreen} />
    </Stack.Navigator>
  );
}
