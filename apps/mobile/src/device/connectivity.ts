import NetInfo from "@react-native-community/netinfo";

/**
 * Reports whether the phone has a network. It is a hint that may hasten a retry, and must never block a send.
 * Unconfigured, NetInfo would probe Google, so this is the only way in.
 */
export function watchConnectivity(serverUrl: string, onChange: (online: boolean) => void): () => void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
