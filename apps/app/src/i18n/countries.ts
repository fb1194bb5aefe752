import { useLingui } from '@lingui/react';

/** Returns a function that names a country, given as "ES", in the user's language. */
export function useCountryName(): (code: string) => string {
  const { i18n } = useLingui();
  const names = new Intl.DisplayNames(i18n.locale, { type: 'region' });
  return (code) => names.of(code) ?? code;
}
