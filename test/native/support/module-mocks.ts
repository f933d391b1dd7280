/** Mocks the Expo modules and the libraries with native code. No app module is mocked. */

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const { nativeModules } = jest.requireActual('./device');
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) => nativeModules[name] ?? expo.requireNativeModule(name),
    requireOptionalNativeModule: (name) =>
      nativeModules[name] ?? expo.requireOptionalNativeModule(name),
  };
});

jest.mock('expo-notifications', () => jest.requireActual('./device').notificationsModule);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ decimalSeparator: '.', measurementSystem: 'us' }],
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: () => 'evenwater://',
  getLinkingURL: jest.fn(),
}));
