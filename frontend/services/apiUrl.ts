// The server's address: set at build time, or on the web the page's own.
export const API_URL: string = process.env.EXPO_PUBLIC_API_URL || (globalThis.location?.origin ?? '');
