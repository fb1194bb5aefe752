import { parseArgs } from 'node:util';
import { resetPassword } from './commands/reset-password.ts';
import { serve } from './commands/serve.ts';
import { StartupError } from './startup-error.ts';

const USAGE = `Usage: messenger-sales-crm [command] [options]

Commands:
  serve                    Serve the app and the API (the default)
  reset-password <e-mail>  Print a link with which a user chooses a new password

Options:
  --lan        Listen on the local network, and print a QR code for a phone
  -h, --help   Show this help

Settings come from the environment or a .env file. The main ones are PORT, HOST,
DATA_DIR, DATABASE_URL, PUBLIC_URL and SIGN_UP; docs/server.md lists them all.`;

function readArguments() {
  const options = {
    lan: { type: 'boolean', default: false },
    help: { type: 'boolean', short: 'h' },
  } as const;
  try {
    return parseArgs({ options, allowPositionals: true });
  } catch (error) {
    throw new StartupError(`${(error as Error).message}\n\n${USAGE}`);
  }
}

async function main(): Promise<void> {
  const { values, positionals } = readArguments();
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const [name = 'serve', argument] = positionals;
  const commands = new Map([
    ['serve', () => serve(values)],
    ['reset-password', () => resetPassword(argument)],
  ]);
  const command = commands.get(name);
  if (!command) throw new StartupError(`Unknown command '${name}'.\n\n${USAGE}`);
  await command();
}

main().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
});
