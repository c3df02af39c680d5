import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

setUpTests();

// React Native's mock is a tablet-sized window with text at 200%.
const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });

// A query may wait for the real engine to trace a photo.
configure({ asyncUtilTimeout: 60_000 });
