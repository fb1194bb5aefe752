import cyrillic from '@fontsource-variable/onest/files/onest-cyrillic-wght-normal.woff2';
import latinExtended from '@fontsource-variable/onest/files/onest-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/onest/files/onest-latin-wght-normal.woff2';
import ranges from '@fontsource-variable/onest/unicode.json';

const FAMILY = 'Onest';

// The browser fetches each file only once the page shows a letter in its range.
for (const [url, unicodeRange] of [
  [cyrillic, ranges.cyrillic],
  [latinExtended, ranges['latin-ext']],
  [latin, ranges.latin],
]) {
  const descriptors = { weight: '100 900', display: 'swap', unicodeRange } as const;
  document.fonts.add(new FontFace(FAMILY, `url("${url}")`, descriptors));
}

export const fontFamily = [FAMILY, 'system-ui', 'sans-serif'].join(', ');
