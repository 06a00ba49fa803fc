import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import fc from 'fast-check';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
setUpTests();
fc.configureGlobal({seed: Number(process.env.TEST_SEED ?? 1)});
