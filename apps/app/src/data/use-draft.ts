import { useMMKVString } from 'react-native-mmkv';
import { preferences } from '@/platform/preferences';
import { useClient } from './client-context';

/** Half-written text that survives navigation and a restart, until its member signs out. */
export function useDraft(key: string): [text: string, setText: (text: string) => void] {
  const { device } = useClient();
  const [text = '', store] = useMMKVString(`draft/${device.memberId}/${key}`, preferences);
  return [text, (typed) => store(typed || undefined)];
}
