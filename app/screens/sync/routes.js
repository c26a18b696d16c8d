import JoinDeviceScreen from "./JoinDeviceScreen";
import SyncKeyScreen from "./SyncKeyScreen";

export const SYNC_ROUTES = { JoinDevice: JoinDeviceScreen, SyncKey: SyncKeyScreen };
