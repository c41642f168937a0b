import NetInfo from "@react-native-community/netinfo";

// Unconfigured, NetInfo would probe Google. Our socket already knows whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the phone has a network. It is a hint that may hasten a retry, and must never block a send. */
export function watchConnectivity(onChange: (online: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
