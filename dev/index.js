import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { App } from '../App';
import { waitForUnsubscriptions } from './emulatorClients';
import { TestLoginSwitcher } from './TestLoginSwitcher';

// Each module touches APIs that exist only on its platform, so only one of them is loaded.
const { services, isSwitcherVisible } =
  Platform.OS === 'web' ? require('./browser/browserSetup') : require('./phoneSetup');

function DevelopmentApp() {
  const isStopped = useStopCommand();
  if (isStopped) return null;
  return (
    <>
      <App services={services} />
      {isSwitcherVisible && <TestLoginSwitcher auth={services.firebase.auth} />}
    </>
  );
}

/** Defines `stopApp()`, with which a browser test removes the app's listeners before it ends. */
function useStopCommand() {
  const [stopRequest, setStopRequest] = useState(null);
  useEffect(() => {
    globalThis.stopApp = () => new Promise((resolve) => setStopRequest({ resolve }));
    // The stores unsubscribe in the microtasks that follow the unmount.
    if (stopRequest)
      setTimeout(() => stopRequest.resolve(waitForUnsubscriptions(services.firebase)));
  }, [stopRequest]);
  return stopRequest !== null;
}

registerRootComponent(DevelopmentApp);
