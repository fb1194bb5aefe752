import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Fetches a file, and offers it to the apps that can open or keep it. */
export async function saveFile(
  { uri, headers }: { uri: string; headers?: Record<string, string> },
  name: string,
): Promise<void> {
  const target = new File(Paths.cache, name.replace(/[^\p{L}\p{N}. -]|^\.+/gu, '_'));
  if (uri.startsWith('file:')) await new File(uri).copy(target, { overwrite: true });
  else await File.downloadFileAsync(uri, target, { headers, idempotent: true });
  await shareAsync(target.uri);
}
