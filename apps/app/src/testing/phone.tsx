import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { signOut } from '@/session';

/** The built server, with data of its own, for the length of this test file. */
export function realServer(): { url: string } {
  const server = { url: '' };
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'crm-phone-'));
  let child: ReturnType<typeof spawn>;
  beforeAll(async () => {
    const env = { DATA_DIR, PORT: '0', RATE_LIMIT: 'off', LOG_LEVEL: 'error' };
    child = spawn(process.execPath, [join(__dirname, '../../../../dist/main.js')], {
      cwd: DATA_DIR,
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const [greeting] = await once(child.stdout!, 'data');
    server.url = /http:\S+/.exec(String(greeting))![0];
  });
  afterEach(signOut);
  afterAll(async () => {
    child.kill();
    await once(child, 'exit');
    rmSync(DATA_DIR, { recursive: true });
  });
  return server;
}

/** Starts the whole app from its real routes, and signs up. */
export async function startTrial(serverUrl: string, email: string): Promise<void> {
  await render(<ExpoRoot context={getMockContext('src/app')} location="/" />);
  await press('Start free trial');
  const form = {
    'Server address': serverUrl,
    Name: 'Marta Vidal',
    'E-mail': email,
    Password: 'seven green bicycles',
    'Company name': 'Vidal Bikes',
  };
  for (const [label, text] of Object.entries(form)) await type(label, text);
  await press('Start free trial');
  await screen.findByText('No leads yet');
}

/** The last that has this name, since what opened later lies on top. */
export async function press(name: string | RegExp): Promise<void> {
  await fireEvent.press(
    (await screen.findAllByRole(/button|link|tab|menuitem|checkbox/, { name })).at(-1)!,
  );
}

export async function type(label: string, text: string): Promise<void> {
  await fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1)!, text);
}
