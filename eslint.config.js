const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const jestPlugin = require("eslint-plugin-jest");
const globals = require("globals");

/** A layer may import only the layers that follow it. */
const LAYERS = ["app", "components", "context", "services", "domain", "constants"];
const PRODUCTION_FILES = ["index.js", "adapters/**", ...LAYERS.map((layer) => `${layer}/**`)];

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({ target: layer, from: [...LAYERS.slice(0, index), "adapters", "dev", "test"] })),
  { target: "adapters", from: ["app", "components", "context", "services", "dev", "test"] },
  { target: "index.js", from: ["dev", "test"] },
];

const DEVICE_MODULES = {
  regex:
    "^(firebase(/|$)|expo-(?!linear-gradient|status-bar|font)|react-native-share|@react-native-(async-storage|community)/)",
  message: "Import device modules and Firebase only in adapters/.",
};
const UI_MODULES = {
  regex: "^(react|@react|expo|@expo|formik)",
  message: "services/, domain/ and constants/ must run in plain Node.",
};

const HERMES_MESSAGE = "Hermes does not implement this API.";
const HERMES_MISSING_PROPERTIES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  ...["RelativeTimeFormat", "PluralRules", "ListFormat", "Segmenter"].map((property) => ({ object: "Intl", property })),
];
const ITERATOR_HELPER_SELECTOR =
  "MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]" +
  "[object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name='Object'])";
/** A computed message could put personal data in the debug log. */
const DYNAMIC_LOG_MESSAGE_SELECTOR =
  "CallExpression:matches([callee.object.name='log'], [callee.object.property.name='log'])" +
  "[callee.property.name=/^(info|warn|error)$/][arguments.0.type!='Literal']";
/** Prettier turns a space between two tags into {" "}. */
const RAW_STRING_SELECTOR =
  ":matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > JSXExpressionContainer > Literal";

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "build/", "coverage/", "android/", "ios/"]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "import/order": ["error", { alphabetize: { order: "asc", caseInsensitive: true } }],
      "no-nested-ternary": "error",
      "prefer-const": "error",
    },
  },
  {
    files: PRODUCTION_FILES,
    rules: {
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        ...["Buffer", "crypto", "Iterator"].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
        { selector: DYNAMIC_LOG_MESSAGE_SELECTOR, message: "A log message must be a string literal." },
        { selector: RAW_STRING_SELECTOR, message: "React Native renders a string only inside Text." },
      ],
    },
  },
  {
    files: ["app/**", "components/**", "context/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [DEVICE_MODULES] }] },
  },
  {
    files: ["services/**", "domain/**", "constants/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [DEVICE_MODULES, UI_MODULES] }] },
  },
  {
    files: ["*.config.js", "dev/**", "plugins/**", "test/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["test/**"],
    extends: [jestPlugin.configs["flat/recommended"]],
    rules: { "jest/expect-expect": "error", "jest/no-disabled-tests": "error" },
  },
]);
