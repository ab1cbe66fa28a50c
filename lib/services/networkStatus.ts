import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

export type NetworkStatus = {
  /** Reports the current status and each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};

/** `isInternetReachable` is ignored: it is false on a network that blocks the system's probe. */
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const deviceNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    let isInitialStateObsolete = false;
    const subscription = addNetworkStateListener((state) => {
      isInitialStateObsolete = true;
      listener(isOnline(state));
    });
    getNetworkStateAsync().then(
      (state) => isInitialStateObsolete || listener(isOnline(state)),
      // An unknown status counts as online, and requests then report their own failures.
      () => undefined,
    );
    return () => {
      isInitialStateObsolete = true;
      subscription.remove();
    };
  },
};
