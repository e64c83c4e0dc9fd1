import { Dimensions } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A build embeds app.json, and the preset does not.
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.json').expo }));

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// A test that logs a warning or an error fails, unless it mocks that console method itself.
const loggedMessages = [];

beforeEach(() => {
  for (const methodName of ['warn', 'error']) {
    jest
      .spyOn(console, methodName)
      .mockImplementation((...parts) => loggedMessages.push(parts.join(' ')));
  }
});

afterEach(() => {
  expect(loggedMessages.splice(0)).toEqual([]);
});
