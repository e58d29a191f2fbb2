import { cleanupAsync, configure } from '@testing-library/react-native/pure';

// A screen's first render can exceed the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 10000 });

// Testing Library's own hook yields to the event loop before it unmounts, which lets
// FlashList's animation frame callbacks update state outside act().
afterEach(cleanupAsync);
