import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { TestLoginSwitcher } from './TestLoginSwitcher';

// Each module touches APIs that exist only on its platform, so only one of them is loaded.
const { services, isSwitcherVisible } =
  Platform.OS === 'web' ? require('./browser/browserSetup') : require('./phoneSetup');

function DevelopmentApp() {
  return (
    <>
      <App services={services} />
      {isSwitcherVisible && <TestLoginSwitcher auth={services.firebase.auth} />}
    </>
  );
}

registerRootComponent(DevelopmentApp);
