import { registerRootComponent } from "expo";
import { readCloudOptions } from "./adapters/cloud";
import { createDeviceAdapters } from "./adapters/createDeviceAdapters";
import App from "./app/App";

const adapters = createDeviceAdapters(readCloudOptions());

registerRootComponent(() => <App adapters={adapters} />);
