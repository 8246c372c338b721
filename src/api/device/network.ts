import { getNetworkStateAsync } from 'expo-network';

export async function isOnline(): Promise<boolean> {
  const { isConnected, isInternetReachable } = await getNetworkStateAsync();
  return isConnected === true && isInternetReachable !== false;
}
