import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { network } from "../../adapters/network";

jest.mock("expo-network");

test("is offline in airplane mode", async () => {
  getNetworkStateAsync.mockResolvedValue({ type: "NONE", isConnected: false, isInternetReachable: false });

  expect(await network.isOnline()).toBe(false);
});

test("reports a new connection", () => {
  const listener = jest.fn();
  network.subscribe(listener);

  const [emitState] = addNetworkStateListener.mock.lastCall;
  emitState({ type: "WIFI", isConnected: true, isInternetReachable: true });

  expect(listener).toHaveBeenCalledWith(true);
});
