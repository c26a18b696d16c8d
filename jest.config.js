const NODE_ESM_PACKAGES = ["@noble", "@scure", "expo/virtual"];
const NATIVE_ESM_PACKAGES = [
  ...NODE_ESM_PACKAGES,
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@expo",
  "expo",
  "@shopify/flash-list",
  "standard-navigation",
  "@?firebase",
];

const nodeProject = {
  testEnvironment: "node",
  transformIgnorePatterns: [`/node_modules/(?!${NODE_ESM_PACKAGES.join("|")})`],
};

const nativeProject = {
  preset: "jest-expo/ios",
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setUpNativeTests.js"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`/node_modules/(?!${NATIVE_ESM_PACKAGES.join("|")})`],
  moduleNameMapper: { "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src/index.tsx" },
};

module.exports = {
  testTimeout: 120_000,
  maxConcurrency: 3,
  projects: [
    {
      ...nodeProject,
      displayName: "logic",
      testMatch: ["<rootDir>/test/{config,constants,dev,domain,services}/**/*.test.js"],
    },
    {
      ...nativeProject,
      displayName: "native",
      testMatch: ["<rootDir>/test/{acceptance,adapters,app,components}/**/*.test.js"],
      testPathIgnorePatterns: ["\\.android\\.test\\.js$"],
    },
    {
      ...nativeProject,
      displayName: "android",
      preset: "jest-expo/android",
      testMatch: ["<rootDir>/test/**/{*.android,productionEntry}.test.js"],
    },
    { ...nodeProject, displayName: "emulator", testMatch: ["<rootDir>/test/emulator/**/*.test.js"] },
    {
      ...nodeProject,
      displayName: "browser",
      testMatch: ["<rootDir>/test/browser/**/*.test.js"],
      globalSetup: "<rootDir>/test/browser/support/buildPreview.js",
      transform: { "\\.js$": "<rootDir>/test/browser/support/esbuildTransformer.js" },
    },
  ],
};
