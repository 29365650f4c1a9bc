import { configure, refresh, useNetInfo } from "@react-native-community/netinfo";

// Left alone, netinfo keeps calling an address to see whether the internet answers.
configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });

/** As the system reports it. While that is unknown, the device counts as online. */
export const useOnline = () => useNetInfo().isConnected !== false;

export const checkOnline = async () => (await refresh()).isConnected !== false;
