import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

// jest-expo has no mock of this library's native module.
jest.mock('expo-key-event', () => ({ useKeyEventListener: jest.fn() }));

const BUILD_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'test-api-key',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'test-app-id',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-entry-point',
  EXPO_PUBLIC_GUEST_ORIGIN: 'http://127.0.0.1',
};

beforeEach(() => {
  Object.assign(process.env, BUILD_VARIABLES);
  // The production clients are not connected to the emulators, so no request may be sent.
  globalThis.fetch = jest.fn().mockRejectedValue(new Error('fetch is disabled in this test'));
});

test('the production entry point opens Sign in without a request', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('./index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});

test('the production entry point names a missing variable', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_APP_ID;
  jest.resetModules();
  expect(() => require('./index')).toThrow(
    'Missing environment variables: EXPO_PUBLIC_FIREBASE_APP_ID.',
  );
});
