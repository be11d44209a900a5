import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';
import { filePicker } from './filePicker';
import { printer } from './printer';
import { sharing } from './sharing';

/** The part of `services` that the device provides. */
export const deviceServices = {
  appVersion: Constants.expoConfig?.version,
  storage: AsyncStorage,
  createId: randomUUID,
  /** Returns `{ languageCode, regionCode }`. */
  getDeviceLocale: () => getLocales()[0],
  openUrl: (url) => Linking.openURL(url),
  appState: { subscribeToForeground },
  clipboard: { readText: getStringAsync, writeText: setStringAsync },
  haptics: { playLightImpact: () => impactAsync(ImpactFeedbackStyle.Light) },
  keepAwake: { acquireLock: activateKeepAwakeAsync, releaseLock: deactivateKeepAwake },
  DateTimePicker,
  filePicker,
  printer,
  sharing,
};

function subscribeToForeground(listener) {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  return () => subscription.remove();
}
