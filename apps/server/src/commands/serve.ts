import { renderUnicodeCompact } from 'uqr';
import { createSetupLink } from '../auth/sign-up-policy.ts';
import { systemClock } from '../clock.ts';
import { parseConfig, readEnvironment } from '../config/config.ts';
import { lanUrls } from '../http/addresses.ts';
import { createLog } from '../log.ts';
import { startServer, type Server } from '../server.ts';
import { subjects } from '../subjects.ts';

/** A job that is cut short here is run again after the next start. */
const SHUTDOWN_DEADLINE = 20_000;

export async function serve({ lan }: { lan: boolean }): Promise<void> {
  const config = parseConfig({ ...readEnvironment(), ...(lan && { HOST: '0.0.0.0' }) });
  const log = createLog(config.logLevel);
  const server = await startServer({ config, subjects, clock: systemClock, log });

  // Ctrl-C arrives twice, from the terminal and from npm, so a second signal must not cut this short.
  const stopRequested = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  console.log(describe(server, lan));
  await stopRequested;

  setTimeout(() => {
    log.error('Stopped without waiting for the remaining work');
    process.exit(1);
  }, SHUTDOWN_DEADLINE).unref();
  await server.close();
}

function describe({ url, port, services }: Server, lan: boolean): string {
  const { publicUrl, signUp } = services.config;
  const networkUrls = lan ? lanUrls(port) : [];
  const [phoneUrl] = networkUrls;
  const lines = [`Messenger Sales CRM is running at ${url}`];

  if (publicUrl) lines.push(`Its public address is ${publicUrl}`);
  if (lan && !phoneUrl) lines.push('This machine is on no network, so a phone cannot reach it.');
  if (phoneUrl) {
    lines.push(`On this network: ${networkUrls.join(' or ')}`, '', renderUnicodeCompact(phoneUrl));
  }
  if (signUp === 'local') {
    const link = createSetupLink(services, publicUrl ?? phoneUrl ?? url);
    lines.push('', 'To sign up from another device, use this set-up link within 24 hours:', link);
  }
  return lines.join('\n');
}
