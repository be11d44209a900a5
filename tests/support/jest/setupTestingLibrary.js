import { configure } from '@testing-library/react-native';

// Screen tests wait for the emulators, whose first callable takes seconds to start.
configure({ asyncUtilTimeout: 20_000 });
