import { useLingui } from '@lingui/react';

/**
 * Returns the translator for sentences written by the rules and the server, whose id is their
 * English text. Any other text comes back untouched, so braces in it are never read as a pattern.
 */
export function useSentence(): (sentence: string) => string {
  const { i18n } = useLingui();
  return (sentence) => (Object.hasOwn(i18n.messages, sentence) ? i18n._(sentence) : sentence);
}
