// The app's BillingService, on the stand-in store.
import type { BillingService } from '@pupitre/frontend/types/billing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { createStoreClient, CUSTOMER_KEY } from '../store/storeClient';

/** As with a real store, purchases belong to the device's store user, whoever is signed in to Pupitre. */
async function findCustomerId(): Promise<string> {
  const id = (await AsyncStorage.getItem(CUSTOMER_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(CUSTOMER_KEY, id);
  return id;
}

export function createStandInBilling(apiUrl: string): BillingService {
  const store = findCustomerId().then((id) => createStoreClient(apiUrl, id));
  return {
    getPlans: async () => (await store).getPlans(),
    purchase: async (planMonths) => (await store).purchase(planMonths),
    restore: async () => (await store).restore(),
    openManagement: async () => Linking.openURL((await store).pageUrl),
  };
}
