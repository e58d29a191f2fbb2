import { cleanupAsync } from '@testing-library/react-native/pure';

// Testing Library's own hook yields to the event loop before it unmounts, which lets
// FlashList's animation frame callbacks update state outside act().
afterEach(cleanupAsync);
