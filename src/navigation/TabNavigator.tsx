import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useServices } from '@/hooks/useServices';
import { CoachScreen } from '@/screens/coach/CoachScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { WordbookScreen } from '@/screens/wordbook/list/WordbookScreen';

import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;
/** A larger label would not fit the bar's height, or a quarter of a narrow screen. */
const MAX_LABEL_FONT_SCALE = 1.15;

const TAB_ICONS = {
  Home: 'home',
  Coach: 'chatbubble-ellipses',
  Wordbook: 'bookmark',
  Profile: 'person',
} as const;

export function TabNavigator(): ReactElement {
  const { haptics } = useServices();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;

  return (
    <Tab.Navigator
      screenListeners={{ tabPress: () => haptics.playEffect('selection') }}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: `${route.name} tab`,
        tabBarStyle: { height, paddingTop: 3 },
        tabBarLabel: ({ focused }) => (
          <AppText
            variant="badge"
            color={focused ? 'text' : 'textMuted'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.label}
          >
            {route.name}
          </AppText>
        ),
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

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 15 },
});
