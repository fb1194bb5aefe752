import { format } from 'node:util';
import { runInThisContext } from 'node:vm';
import { configure } from '@testing-library/react-native';
import { hasSignal } from './netinfo';

// Or Expo would put its own native `fetch` in place when it loads.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// A phone's networking is native code, so Node's own stands in for it, against the real server.
const node = runInThisContext('({ fetch, Headers, WebSocket, AbortController, AbortSignal })');
Object.assign(globalThis, node, {
  fetch: (...request: unknown[]) =>
    hasSignal() ? node.fetch(...request) : Promise.reject(new TypeError('No signal')),
  WebSocket: class extends node.WebSocket {
    constructor(url: string, _protocols: undefined, options: object) {
      super(url, options);
    }
  },
});

// This limit only catches a hang.
configure({ asyncUtilTimeout: 60_000 });

// The server's pages arrive when they will, so they cannot be wrapped in `act`.
const EXPECTED = /not wrapped in act|not configured to support act/;

// React reports some failures only to the console, and carries on.
let errors: string[] = [];
console.error = (...parts) => void errors.push(format(...parts));

afterEach(() => {
  const logged = errors.filter((error) => !EXPECTED.test(error));
  errors = [];
  if (logged.length > 0) throw new Error(logged.join('\n\n'));
});
