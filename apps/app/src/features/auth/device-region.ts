import { countrySchema, type Country } from '@crm/core/values';
import { getCountriesForTimezone } from 'countries-and-timezones';
import currencies from 'country-to-currency';

export interface Region {
  country: Country;
  currency: string;
  timeZone: string;
}

/**
 * The time zone says more than the locale, since many people outside the United States keep their
 * device in its English. The locale settles a zone that several countries share.
 */
export function guessRegion(timeZone: string | null, localeRegion: string | null): Region {
  const inZone: string[] = timeZone ? getCountriesForTimezone(timeZone).map(({ id }) => id) : [];
  const guess = inZone.find((id) => id === localeRegion) ?? inZone[0] ?? localeRegion;
  const country = countrySchema.catch('US').parse(guess);
  const currency = (currencies as Partial<Record<Country, string>>)[country] ?? 'USD';
  return { country, currency, timeZone: timeZone ?? 'UTC' };
}
