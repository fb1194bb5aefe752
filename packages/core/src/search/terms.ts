import type { Contact } from '../leads/contact.ts';
import { phoneKey } from '../values/phone.ts';
import { truncate } from '../values/text.ts';

const SHORTEST_PHONE_PART = 3;
const LONGEST_TERM = 40;
const MOST_QUERY_TERMS = 8;

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Lower case, with no accents. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Scripts written without spaces are searched character by character. */
const WORD = /[\u3040-\u30FF\u3400-\u9FFF]|(?:(?![\u3040-\u30FF\u3400-\u9FFF])[\p{L}\p{N}])+/gu;

/** A device and both databases search these same terms by their beginnings, so they agree. */
export function termsOf(text: string): string[] {
  const words = fold(text).match(WORD) ?? [];
  return [...new Set(words.map((word) => truncate(word, LONGEST_TERM)))];
}

/** Every ending of a phone is a term, so any run of its digits finds it. */
export function contactTerms({ name, company, phones, emails }: Contact): string[] {
  const numbers = [...phones, ...phones.map(phoneKey)].map((phone) => phone.replace(/\D/g, ''));
  const endings = numbers.flatMap((digits) =>
    Array.from({ length: digits.length - SHORTEST_PHONE_PART + 1 }, (_, start) =>
      digits.slice(start),
    ),
  );
  return termsOf([name, company, ...emails, ...endings].join(' '));
}

/** A phone is one term however it is spaced, less the zeros that only dialling needs. */
export function queryTerms(query: string): string[] {
  if (!/^[\d\s()+./-]+$/.test(query)) return termsOf(query).slice(0, MOST_QUERY_TERMS);
  const digits = query.replace('(0)', '').replace(/\D/g, '');
  const dialled = digits.replace(/^0+/, '');
  return termsOf(dialled.length >= SHORTEST_PHONE_PART ? dialled : digits);
}
