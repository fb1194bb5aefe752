import type { Linter } from 'eslint';

const message = 'Hermes, the engine on phones, lacks this.';

/**
 * Browsers and Jest have all of these, so no test would notice them missing on a phone.
 * Intl.PluralRules and Intl.Locale are allowed because the app installs polyfills.
 */
export const hermesRules: Linter.RulesRecord = {
  'no-restricted-globals': ['error', { name: 'crypto', message }, { name: 'Temporal', message }],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { object: 'Array', property: 'fromAsync', message },
    { object: 'Intl', property: 'RelativeTimeFormat', message },
    { object: 'Intl', property: 'Segmenter', message },
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      'Literal[regex.flags=/v/]',
      'NewExpression[callee.name="RegExp"][arguments.1.value=/v/]',
      'Property[key.name="notation"][value.value="compact"]',
      // DateTimeFormat has formatToParts, so only an evident NumberFormat is refused.
      'MemberExpression[property.name="formatToParts"][object.callee.property.name="NumberFormat"]',
    ].map((selector) => ({ selector, message })),
  ],
};
