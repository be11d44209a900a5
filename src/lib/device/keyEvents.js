import { useKeyEventListener } from 'expo-key-event';

/** Not part of `deviceServices`, because importing it needs a native module that Expo Go lacks. */
export const keyEvents = { useKeyEventListener };
