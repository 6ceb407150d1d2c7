// The production entry: the real API, and no billing until a store is plugged in.
import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { API_URL } from './services/apiUrl';

registerRootComponent(createApp({ api: { baseUrl: API_URL } }));
