import { z } from 'zod';

const LOCAL_HOST = /^(localhost|[\d.]+|\[.+\]|[^./:]+\.local)(:\d+)?(\/|$)/i;

/** Takes an address as people type or paste it, a whole set-up link included. */
export const serverAddressSchema = z
  .string()
  .trim()
  .transform((typed) =>
    typed.includes('://') ? typed : `${LOCAL_HOST.test(typed) ? 'http' : 'https'}://${typed}`,
  )
  .pipe(
    z.url({
      protocol: /^https?$/,
      error: /* i18n */ 'Enter your server’s address, such as crm.example.com.',
    }),
  )
  .transform((link) => ({ url: new URL(link).origin, setupToken: setupTokenIn(link) }));

function setupTokenIn(link: string) {
  return new URLSearchParams(new URL(link).hash.slice(1)).get('setup') ?? undefined;
}
