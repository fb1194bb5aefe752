import { hash } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { connectSandbox } from '../testing/sandbox.ts';
import { startTestServer, TEST_PASSWORD } from '../testing/test-server.ts';

const PAGE = '<script>start()</script><script src="/_expo/static/app-1a2b.js"></script>';

function buildWebApp() {
  const directory = mkdtempSync(join(tmpdir(), 'crm-web-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  mkdirSync(join(directory, '_expo/static'), { recursive: true });
  writeFileSync(join(directory, 'index.html'), PAGE);
  writeFileSync(join(directory, '_expo/static/app-1a2b.js'), 'app()');
  writeFileSync(join(directory, '_expo/static/app-1a2b.js.br'), brotliCompressSync('app()'));
  return directory;
}

test('every view gets the page, hashed files are cached for good, and missing ones are 404', async () => {
  const { url } = await startTestServer({ settings: { WEB_DIR: buildWebApp() } });

  for (const path of ['/', '/inbox/42?q=a.b']) {
    const page = await fetch(url + path);
    expect([page.status, page.headers.get('cache-control'), await page.text()]).toEqual([
      200,
      'no-cache',
      PAGE,
    ]);
    expect(page.headers.get('content-security-policy')).toContain(
      `script-src 'self' 'sha256-${hash('sha256', 'start()', 'base64')}';`,
    );
  }
  const script = await fetch(`${url}/_expo/static/app-1a2b.js`, {
    headers: { 'accept-encoding': 'br' },
  });
  expect(Object.fromEntries(script.headers)).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
  });
  expect(await script.text()).toBe('app()');
  for (const path of ['/_expo/static/app-old.js', '/api/v1/nothing']) {
    expect(await (await fetch(url + path)).json()).toMatchObject({ status: 404, code: 'notFound' });
  }
  expect((await fetch(`${url}/healthz`)).status).toBe(200);
});

test('a request that cannot be read gets a problem document', async () => {
  const server = await startTestServer();
  const { token } = await server.signUp();
  const post = async (body, type = 'application/json', path = '/leads') => {
    const headers = { authorization: `Bearer ${token}`, 'content-type': type };
    const response = await fetch(`${server.url}/api/v1${path}`, { method: 'POST', headers, body });
    if (response.ok) return response.status;
    expect(response.headers.get('content-type')).toContain('application/problem+json');
    return response.json();
  };

  for (const body of ['{"name":', '[]', '', '{"__proto__":{}}']) {
    expect(await post(body)).toMatchObject({ status: 400, errors: [{ field: 'body' }] });
  }
  expect(await post('{"name":"Ana"}', 'text/plain')).toMatchObject({ status: 415 });
  expect(await post(JSON.stringify({ name: 'x'.repeat(1024 * 1024) }))).toMatchObject({
    status: 413,
    code: 'tooLarge',
  });
  expect(await post('{}', undefined, '/leads/%zz/notes')).toMatchObject({ status: 400 });
  expect(await post('', undefined, '/auth/sign-out')).toBe(204);
});

test('a fault is logged, and the caller learns nothing of it', async () => {
  const routes = (api) =>
    api.get('/fault', () =>
      Promise.reject(Object.assign(new Error('Test fault'), { detail: 'a row' })),
    );
  const server = await startTestServer({ extraSubjects: [{ routes }] });
  const { status, body } = await (await server.signUp()).get('/fault');

  expect([status, body.detail]).toEqual([500, 'Something went wrong on the server. Try again.']);
  expect(server.logs.join()).toContain('Test fault');
  expect(server.logs.join()).not.toContain('a row');
});

test('the log holds no secret, query string or message text', async () => {
  const server = await startTestServer();
  const admin = await server.signUp();
  const sandbox = await connectSandbox(admin);
  const { conversationId } = (await sandbox.receive({ body: 'private words' })).body;
  await admin.post(`/conversations/${conversationId}/messages`, { body: 'private words' });
  await admin.get('/duplicates?email=private@example.com');
  await admin.get('/nothing?q=private');
  await server.restart();

  const log = server.logs.join();
  expect(log).toContain('"route":"/api/v1/duplicates","status":200');
  for (const secret of [TEST_PASSWORD, admin.token, admin.email, sandbox.secret, 'private'])
    expect(log).not.toContain(secret);
});

test('only large answers are compressed', async () => {
  const server = await startTestServer();
  const encoding = async (path) =>
    (await server.client().get(path)).headers.get('content-encoding');
  expect([await encoding('/openapi.json'), await encoding('/account')]).toEqual(['gzip', null]);
});

test('each member has a rate limit of their own', async () => {
  const routes = (api) =>
    api.get(
      '/scarce',
      { config: { rateLimit: { max: 1, timeWindow: 3_600_000 } } },
      async () => ({}),
    );
  const server = await startTestServer({
    settings: { RATE_LIMIT: 'on' },
    extraSubjects: [{ routes }],
  });
  const [first, second] = await Promise.all([server.signUp(), server.signUp()]);

  expect((await first.get('/account')).headers.get('x-ratelimit-limit')).toBe('3000');
  await first.get('/scarce');
  expect(await first.get('/scarce')).toMatchObject({ status: 429, body: { code: 'throttled' } });
  expect((await second.get('/scarce')).status).toBe(200);
});

test('OpenAPI describes the routes, and all that it does not call public need a token', async () => {
  const server = await startTestServer();
  const { paths } = (await server.client().get('/openapi.json')).body;
  const { requestBody, responses } = paths['/leads'].post;

  expect(requestBody.content['application/json'].schema).toMatchObject({
    required: ['name'],
    properties: { value: { type: 'number' } },
  });
  expect(Object.keys(responses)).toEqual(['201', 'default']);
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { security }] of Object.entries(operations)) {
      if (security?.length === 0) continue;
      const { status } = await server.client()[method](path.replaceAll(/{\w+}/g, 'id'));
      expect([method, path, status]).toEqual([method, path, 401]);
    }
  }
});
