jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Expo Router's testing library swaps in Reanimated's mock, which lacks what actions-sheet uses.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

// Gesture Handler asks for the native UI runtime as it loads, and Jest has none.
jest.mock("react-native-worklets", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-worklets"),
  getUIRuntimeHolder: () => ({}),
}));

jest.requireActual("react-native").NativeModules.RNGoogleSignin = {
  getConstants: () => ({ SIGN_IN_CANCELLED: "SIGN_IN_CANCELLED" }),
  configure: jest.fn(async () => undefined),
  playServicesAvailable: jest.fn(async () => true),
  signIn: jest.fn(),
  signOut: jest.fn(async () => null),
};

// jest-expo's own mocks of these modules keep no listener and cannot be given a result.
Object.assign(globalThis.expo.modules, {
  ExpoAppleAuthentication: { requestAsync: jest.fn() },
  ExpoNetwork: {
    getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: jest.fn(async () => null),
    setValueWithKeyAsync: jest.fn(),
    deleteValueWithKeyAsync: jest.fn(),
  },
});

// The native flag for the Reduce Motion setting. Fake timers would run every animation frame.
globalThis._REANIMATED_IS_REDUCED_MOTION = true;

// A native React Native global that the Jest preset lacks.
globalThis.requestIdleCallback = (callback) => setTimeout(callback);
