import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

// Each library's own mock of its native part.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

// Icons and illustrations are most of a screen's elements, and only the browser tests look at them.
jest.mock('react-native-svg', () => ({
  ...jest.requireActual('react-native-svg'),
  __esModule: true,
  default: () => null,
  Svg: () => null,
}));

// Hermes has neither, so every test runs without them.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'RelativeTimeFormat');

configure({ asyncUtilTimeout: 20_000 });

// Real responses and timers update the app at any moment, so React must not expect every update inside `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
