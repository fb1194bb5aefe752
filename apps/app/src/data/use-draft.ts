import { useMMKVString } from 'react-native-mmkv';
import { preferences } from '@/platform/preferences';
import { useClient } from './client-context';

export type Draft = [text: string, setText: (text: string | ((latest: string) => string)) => void];

/** Half-written text that survives navigation and a restart, until its member signs out. */
export function useDraft(key: string): Draft {
  const { device } = useClient();
  const [text = '', store] = useMMKVString(`draft/${device.memberId}/${key}`, preferences);
  return [
    text,
    (next) => store((latest = '') => (typeof next === 'string' ? next : next(latest)) || undefined),
  ];
}
