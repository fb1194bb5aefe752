import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createTestStorage } from './testing/storage.ts';
import { signUp } from './testing/users.ts';

async function setUp() {
  const { settings, remove } = await createTestStorage();
  onTestFinished(remove);

  function run(environment = {}, ...parameters: string[]) {
    const child = spawn(process.execPath, [join(import.meta.dirname, 'main.ts'), ...parameters], {
      cwd: settings.DATA_DIR,
      env: { ...settings, PORT: '0', ...environment },
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (output += text));
    const ended = once(child, 'close').then(([code]) => ({ code, output }));
    onTestFinished(async () => {
      child.kill('SIGKILL');
      await ended;
    });
    async function started() {
      await expect.poll(() => output).toContain('is running at');
      return output.match(/running at (\S+)/)[1];
    }
    return { child, ended, started };
  }
  return { directory: settings.DATA_DIR, run };
}

test('what was acknowledged survives a kill, and Ctrl-C stops cleanly with a socket open', async () => {
  const { directory, run } = await setUp();
  const first = run();
  const url = await first.started();
  const admin = await signUp(url);
  await admin.post('/leads', { name: 'Ana' });
  first.child.kill('SIGKILL');
  await first.ended;

  const second = run({ PORT: new URL(url).port });
  await second.started();
  expect((await admin.get('/leads')).body.items).toMatchObject([{ contact: { name: 'Ana' } }]);
  const headers = { authorization: `Bearer ${admin.token}` };
  await once(new WebSocket(`${url}/api/v1/sync/socket`, { headers }), 'open');
  second.child.kill('SIGINT');

  expect(await second.ended).toEqual({
    code: 0,
    output: expect.stringContaining(`${url}/sign-up#setup=`),
  });
  const files = process.env.TEST_DATABASE === 'sqlite' ? ['crm.sqlite', 'secret.key'] : [];
  for (const file of files) expect(statSync(join(directory, file)).mode & 0o777).toBe(0o600);
});

test('a taken port, a wrong option and a bad setting each end with a plain message', async () => {
  const { directory, run } = await setUp();
  const { port } = new URL(await run().started());
  const [taken, misspelt] = await Promise.all([run({ PORT: port }).ended, run({}, '--lam').ended]);

  expect(taken).toEqual({
    code: 1,
    output: expect.stringContaining(`Port ${port} is already in use.`),
  });
  expect(misspelt).toEqual({ code: 1, output: expect.stringContaining("Unknown option '--lam'") });
  writeFileSync(join(directory, '.env'), 'SIGN_UP=maybe');
  expect(await run().ended).toEqual({ code: 1, output: 'SIGN_UP must be one of: local, open.\n' });
});
