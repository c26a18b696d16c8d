import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

/** Reports whether a network is connected. That does not prove that a server is reachable: calls still need timeouts. */
export const network = {
  async isOnline() {
    const { isConnected } = await getNetworkStateAsync();
    return isConnected;
  },

  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected));
    return () => subscription.remove();
  },
};
