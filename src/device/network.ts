import NetInfo from '@react-native-community/netinfo';

// The default check pings a Google address. Our own calls say whether the bar's server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = (onChange: (online: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
