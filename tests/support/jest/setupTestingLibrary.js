import { configure } from '@testing-library/react-native';

// Screen tests wait for the emulators, whose first callable takes seconds to start.
configure({ asyncUtilTimeout: 40_000 });

// A toast must not expire before a slow machine has pressed its action.
jest.mock('../../../src/constants/toast', () => ({ TOAST_DURATION_MS: 120_000 }));
