import { createMMKV, type MMKV } from 'react-native-mmkv';

/** Small values kept on this device and read without waiting. Signing out clears them. */
export const preferences: MMKV = createMMKV({ id: 'preferences' });
