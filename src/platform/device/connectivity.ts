import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../system';

export function createConnectivity(): Connectivity {
  // The default reachability probe requests a third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      // isConnected is null while unknown; a request then settles the question.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
