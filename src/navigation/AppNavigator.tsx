import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { useAccountQuery } from '@/hooks/useAccount';
import { useSession } from '@/hooks/useSession';
import { AccountLoadingScreen } from '@/screens/auth/AccountLoadingScreen';
import { useTheme } from '@/theme/theme';

import { MainStack, OnboardingStack, SignedOutStack } from './stacks';

interface AppNavigatorProps {
  initialState?: InitialState;
}

export function AppNavigator({ initialState }: AppNavigatorProps): ReactElement | null {
  const { isRestored, userScope } = useSession();
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { background, card, border, text, primary } = colors;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, card, border, text, primary },
  };

  useEffect(() => {
    if (isRestored) {
      hideSplashScreen();
    }
  }, [isRestored]);

  if (!isRestored) {
    return null;
  }
  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      {userScope ? <SignedInNavigator /> : <SignedOutStack />}
    </NavigationContainer>
  );
}

function SignedInNavigator(): ReactElement {
  const { data: account } = useAccountQuery();

  if (!account) {
    return <AccountLoadingScreen />;
  }
  return account.profile === null ? <OnboardingStack /> : <MainStack />;
}
