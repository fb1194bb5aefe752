import { getCountries, parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';
import { textSchema } from './text.ts';

export { getCountryCallingCode as callingCodeOf } from 'libphonenumber-js';

export type Country = CountryCode;

export const countries: readonly Country[] = getCountries();

export const countrySchema = z.enum(countries, /* i18n */ 'Choose a country, such as ES.');

export const phoneSchema = textSchema
  .max(40, /* i18n */ 'Use at most 40 characters.')
  .regex(/\d/, /* i18n */ 'Enter a phone number with digits in it.');

/** E.164 where the number can be read, and as typed otherwise. */
export function normalizePhone(typed: string, country: Country): string {
  const phone = parsePhoneNumberFromString(typed, country);
  // E.164 has no room for an extension, and dropping it would lose what was typed.
  return phone?.isPossible() && !phone.ext ? phone.number : typed.trim();
}

export function formatPhone(phone: string): string {
  const parsed = parsePhoneNumberFromString(phone);
  return parsed?.isPossible() ? parsed.formatInternational() : phone;
}

/** A phone kept as typed may hold an extension, or anything at all, which must not reach the link. */
export function dialLink(phone: string): string {
  return parsePhoneNumberFromString(phone)?.getURI() ?? `tel:${phone.replace(/[^\d+]/g, '')}`;
}

/** Equal for two normalised phones that reach the same person. */
export function phoneKey(phone: string): string {
  return phone
    .replace(/[^\d+]/g, '')
    .replace(/^(\+55\d\d)([6-9]\d{7})$/, (_, area: string, mobile: string) => `${area}9${mobile}`)
    .replace(/^\+521(\d{10})$/, '+52$1')
    .replace(/^\+549(\d{10})$/, '+54$1');
}

/** Reads a sender's address as a phone. Providers often leave out the plus sign. */
export function phoneFromAddress(address: string, country: Country): string | null {
  if (!/^\+?[\d\s().-]{5,40}$/.test(address)) return null;
  const international = `+${address.replace(/\D/g, '')}`;
  const lacksPlus = !isValid(address, country) && isValid(phoneKey(international), country);
  return normalizePhone(lacksPlus ? international : address, country);
}

function isValid(phone: string, country: Country): boolean {
  return parsePhoneNumberFromString(phone, country)?.isValid() ?? false;
}
