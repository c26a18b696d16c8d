// Supplies the native modules that jest-expo does not mock, or mocks without behavior. Import this file first.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// jest-expo simulates Expo Go, where expo-notifications is restricted. This app has its own native build.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

// CryptoModule.kt and CryptoModule.swift: both functions write into their typed array argument.
jest.mock("expo-crypto/build/ExpoCrypto", () => {
  const { createHash, randomFillSync, randomUUID } = require("node:crypto");
  return {
    randomUUID,
    getRandomValues: randomFillSync,
    digest: (algorithm, output, data) => output.set(createHash(algorithm).update(data).digest()),
  };
});

// AesCryptoModule.kt and AesCryptoModule.swift: additionalData arrives as base64.
jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () => {
  const nodeCrypto = require("../../fakes/createFakeCrypto").createFakeCrypto();
  const decodeAdditionalData = (options) => Buffer.from(options.additionalData ?? "", "base64");
  const wrapSealedData = (bytes) => ({ combined: async () => bytes });
  return {
    EncryptionKey: class {
      static import = async (bytes) => ({ bytes });
    },
    SealedData: class {
      static fromCombined = wrapSealedData;
    },
    encryptAsync: async (plaintext, key, options) =>
      wrapSealedData(await nodeCrypto.encrypt(key.bytes, plaintext, decodeAdditionalData(options))),
    decryptAsync: async (sealedData, key, options) =>
      nodeCrypto.decrypt(key.bytes, await sealedData.combined(), decodeAdditionalData(options)),
  };
});

const { NativeModules } = require("react-native");

const secureValues = new Map();

NativeModules.RNShare = { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() };
for (const moduleName of ["RNCDatePicker", "RNCTimePicker", "RNCMaterialDatePicker", "RNCMaterialTimePicker"]) {
  NativeModules[moduleName] = { open: jest.fn(), dismiss: jest.fn() };
}

Object.assign(globalThis.expo.modules, {
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => secureValues.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => secureValues.set(key, value),
  },
  ExpoNetwork: { getNetworkStateAsync: async () => ({ type: "NONE", isConnected: false, isInternetReachable: false }) },
  ExpoSplashScreen: { preventAutoHideAsync: jest.fn(), hide: jest.fn() },
  ExponentConstants: { manifest: JSON.stringify(require("../../../app.json").expo) },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null, removeListeners: jest.fn() },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ status: "undetermined", granted: false, canAskAgain: true, expires: "never" }),
  },
});
