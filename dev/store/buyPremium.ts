// Buys a year at the stand-in store and gives the receipt to the backend, as the app would.
import axios from 'axios';
import { createStoreClient } from './storeClient';

export async function buyPremium(apiUrl: string, token: string, customerId: string): Promise<void> {
  const purchase = await createStoreClient(apiUrl, customerId).purchase(12);
  await axios.post(`${apiUrl}/entitlement/verify`, purchase, {
    headers: { authorization: `Bearer ${token}` },
    proxy: false,
  });
}
