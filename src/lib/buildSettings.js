/** Returns the build's `{ firebaseConfig, guestOrigin }`, or throws with the missing variables' names. */
export function readBuildSettings() {
  // Expo inlines a variable only where the source spells out process.env.NAME.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_GUEST_ORIGIN: process.env.EXPO_PUBLIC_GUEST_ORIGIN,
  };
  const missingNames = Object.keys(variables).filter((name) => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
  return {
    firebaseConfig: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    guestOrigin: new URL(variables.EXPO_PUBLIC_GUEST_ORIGIN).origin,
  };
}
