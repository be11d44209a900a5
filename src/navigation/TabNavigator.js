import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { useTheme } from '../contexts/ThemeContext';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { LiveSessionBar } from '../screens/live/LiveSessionBar';
import { LiveTabScreen } from '../screens/live/LiveTabScreen';
import { SetlistsScreen } from '../screens/setlists/SetlistsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SyncStatusBar } from '../screens/sync/SyncStatusBar';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;
const TABS = [
  {
    name: 'Library',
    component: LibraryScreen,
    icon: 'musical-notes',
    titleKey: 'common.tabs.library',
  },
  { name: 'Setlists', component: SetlistsScreen, icon: 'list', titleKey: 'common.tabs.setlists' },
  { name: 'Live', component: LiveTabScreen, icon: 'radio', titleKey: 'common.tabs.live' },
  {
    name: 'Settings',
    component: SettingsScreen,
    icon: 'settings',
    titleKey: 'common.tabs.settings',
  },
];

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      // The tab bar clears the home indicator, so the screens above it have no bottom inset.
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>
      )}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textTertiary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, lineHeight: 15 },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, component, icon, titleKey }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'accent' : 'textTertiary'}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

function renderTabBar(tabBarProps) {
  return (
    <>
      <SyncStatusBar />
      <LiveSessionBar />
      <BottomTabBar {...tabBarProps} />
    </>
  );
}
