import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { FONTS } from '../constants/theme';
import { useAccountStore, useOverlayStore } from '../contexts/StoresContext';
import { useTheme } from '../contexts/ThemeContext';
import { BandSetupScreen } from '../screens/auth/BandSetupScreen';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { MembershipCheckScreen } from '../screens/auth/MembershipCheckScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { EDITOR_ROUTES } from '../screens/editor/routes';
import { LIBRARY_ROUTES } from '../screens/library/routes';
import { LIVE_ROUTES } from '../screens/live/routes';
import { SETLIST_ROUTES } from '../screens/setlists/routes';
import { DELETE_ACCOUNT_ROUTE, SETTINGS_ROUTES } from '../screens/settings/routes';
import { SONG_ROUTES } from '../screens/song/routes';
import { SYNC_ROUTES } from '../screens/sync/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const NAVIGATION_FONTS = {
  regular: { fontFamily: FONTS.regular },
  medium: { fontFamily: FONTS.bold },
  bold: { fontFamily: FONTS.bold },
  heavy: { fontFamily: FONTS.extrabold },
};

const ROUTES_BY_ACCOUNT_STATUS = {
  signedOut: [
    { name: 'SignIn', component: SignInScreen },
    { name: 'CreateAccount', component: CreateAccountScreen },
    { name: 'ResetPassword', component: ResetPasswordScreen },
  ],
  checkingMembership: [{ name: 'MembershipCheck', component: MembershipCheckScreen }],
  noBand: [{ name: 'BandSetup', component: BandSetupScreen }, DELETE_ACCOUNT_ROUTE],
  ready: [
    { name: 'Tabs', component: TabNavigator },
    ...LIBRARY_ROUTES,
    ...SONG_ROUTES,
    ...EDITOR_ROUTES,
    ...SETLIST_ROUTES,
    ...LIVE_ROUTES,
    ...SETTINGS_ROUTES,
    ...SYNC_ROUTES,
  ],
};

export function RootNavigator() {
  const status = useAccountStore((state) => state.status);
  const bandId = useAccountStore((state) => state.bandId);
  const closeAllSheets = useOverlayStore((state) => state.closeAllSheets);
  const navigationTheme = useNavigationTheme();

  // A sheet belongs to the screens that opened it.
  useEffect(() => closeAllSheets, [closeAllSheets, status, bandId]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {ROUTES_BY_ACCOUNT_STATUS[status].map((route) => (
            <Stack.Screen key={route.name} navigationKey={bandId ?? status} {...route} />
          ))}
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: NAVIGATION_FONTS,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.error,
      },
    }),
    [colors, isDark],
  );
}
