import { i18n } from '@lingui/core';
import { useLingui } from '@lingui/react';

/**
 * Translates a sentence written by the rules or the server, whose id is its English text. Any other
 * text comes back untouched, so braces in it are never read as a pattern.
 */
export function sentence(text: string): string {
  return Object.hasOwn(i18n.messages, text) ? i18n._(text) : text;
}

/** The same, for a component that must render again when the language changes. */
export function useSentence(): typeof sentence {
  useLingui();
  return sentence;
}
