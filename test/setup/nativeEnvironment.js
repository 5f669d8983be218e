/* global beforeEach, jest */
require('react-native-reanimated').setUpTests();
require('./nativeLayout');

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Phones have no Buffer. Where @exodus/bytes finds one, it takes Expo's UTF-8-only TextDecoder for Node's and fails.
const NodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding.js');
globalThis.Buffer = NodeBuffer;

require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => require('../../src/store/createStore').resetStores());

// React Native's mock of TextInput lacks this method.
require('react-native').TextInput.prototype.setSelection = () => undefined;
