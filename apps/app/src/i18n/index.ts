export { useCountryName } from './countries';
export * from './format';
export { I18nProvider } from './provider';
export { sentence, useSentence } from './sentence';
export { useNow } from './use-now';
