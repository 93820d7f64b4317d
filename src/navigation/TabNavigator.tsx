import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { useServices } from '@/hooks/useServices';
import { CoachScreen } from '@/screens/coach/CoachScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { WordbookScreen } from '@/screens/wordbook/list/WordbookScreen';
import { useTheme } from '@/theme/theme';
import { FONTS } from '@/theme/tokens';

import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;

const TAB_ICONS = {
  Home: 'home',
  Coach: 'chatbubble-ellipses',
  Wordbook: 'bookmark',
  Profile: 'person',
} as const;

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;

  return (
    <Tab.Navigator
      screenListeners={{ tabPress: () => haptics.playEffect('selection') }}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: `${route.name} tab`,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarStyle: { height, paddingTop: 3 },
        tabBarLabelStyle: { fontFamily: FONTS.bold, fontWeight: 'normal', fontSize: 11 },
        tabBarIcon: ({ focused }) =>
          focused ? (
            <Icon name={TAB_ICONS[route.name]} size={23} />
          ) : (
            <Icon name={`${TAB_ICONS[route.name]}-outline`} size={23} color="textMuted" />
          ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Coach" component={CoachScreen} />
      <Tab.Screen name="Wordbook" component={WordbookScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
