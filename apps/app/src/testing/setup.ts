import { format } from 'node:util';
import { runInThisContext } from 'node:vm';

// A phone's networking is native code, so Node's own stands in for it, against the real server.
Object.assign(
  globalThis,
  runInThisContext('({ fetch, Headers, WebSocket, AbortController, AbortSignal })'),
);

// React reports some failures only to the console, and carries on.
let errors: string[] = [];
console.error = (...parts) => void errors.push(format(...parts));

afterEach(() => {
  const logged = errors;
  errors = [];
  if (logged.length > 0) throw new Error(logged.join('\n\n'));
});
