import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

export type StoreLink = 'terms' | 'subscriptions';

/** Leaves the app for an address set in app.json. Call it only behind the adult gate. */
export async function openStoreLink(link: StoreLink): Promise<void> {
  const store = Platform.OS === 'ios' ? 'apple' : 'google';
  await Linking.openURL(Constants.expoConfig?.extra?.links[store][link]);
}
