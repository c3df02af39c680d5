import { cleanupAsync } from '@testing-library/react-native/pure';

// Testing Library's own hook lets the event loop turn before it unmounts, so a timer or an engine
// reply would update the tree of a finished test outside act. Hooks run in the order of their
// registration, and the `pure` entry point registers none.
afterEach(cleanupAsync);
