import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, and every id is made from it.
if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });
