import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityMonitor } from './types';

// NetInfo's reachability test polls a third-party URL, so only the link state is used.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivityMonitor: ConnectivityMonitor = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    ),
};
