import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createServices } from "../services/createServices";
import { applyDevSettings } from "./applyDevSettings";
import { simulateFontScale } from "./browser/simulateFontScale";
import { createDevSettings } from "./createDevSettings";
import DevRoot from "./DevRoot";

// A conditional require, because react-native-share throws on import without its native module.
const { createEnvironment } =
  Platform.OS === "web" ? require("./browser/createEnvironment") : require("./phone/createEnvironment");

const environment = createEnvironment();
const settings = createDevSettings(environment.launchOptions.settings);
const adapters = applyDevSettings(environment.adapters, settings);
if (environment.launchOptions.fontScale) simulateFontScale(environment.launchOptions.fontScale);

// For browser tests and the debugger console.
globalThis.shirttailDev = { adapters, settings, createServices };

registerRootComponent(() => <DevRoot environment={environment} adapters={adapters} settings={settings} />);
