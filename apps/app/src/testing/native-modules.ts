// Stand-ins for the code that only runs on a phone. Everything above it is the real app.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./netinfo'));
jest.mock('expo-sqlite', () => jest.requireActual('./sqlite'));
jest.mock('expo-secure-store', () => jest.requireActual('./secure-store'));

jest.mock('expo-haptics');
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));
jest.mock('expo-audio', () => ({ RecordingPresets: {}, useAudioRecorder: () => ({}) }));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `messenger-sales-crm://${path}`,
  addEventListener: () => ({ remove: () => undefined }),
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US', decimalSeparator: '.' }],
  getCalendars: () => [{ timeZone: 'Europe/Madrid' }],
}));

// Nothing is laid out here, so lists are told that they fill a phone's screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));
