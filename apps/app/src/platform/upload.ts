import type { UploadRequest } from '@crm/client';

/** XMLHttpRequest, because `fetch` cannot report an upload's progress. */
export function upload(
  body: Blob | { uri: string },
  { url, headers, signal, onProgress }: UploadRequest,
): Promise<number> {
  const request = new XMLHttpRequest();
  request.open('PUT', url);
  for (const [name, value] of Object.entries({
    ...headers,
    'content-type': 'application/octet-stream',
  })) {
    request.setRequestHeader(name, value);
  }
  request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / (total || 1));
  const abort = () => request.abort();
  signal.addEventListener('abort', abort);
  return new Promise((resolve) => {
    request.onloadend = () => {
      signal.removeEventListener('abort', abort);
      resolve(request.status);
    };
    // React Native streams a `{ uri }` from the disk.
    request.send(body as Blob);
  });
}
