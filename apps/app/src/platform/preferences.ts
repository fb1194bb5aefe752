import { createMMKV } from 'react-native-mmkv';

/** Small values kept on this device and read without waiting. Signing out clears them. */
export const preferences = createMMKV({ id: 'preferences' });
