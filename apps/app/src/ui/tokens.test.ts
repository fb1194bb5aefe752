import { describe, expect, test } from 'vitest';
import { avatarGrounds, palettes } from './tokens';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [one, other].map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const inks = ['text', 'muted', 'accent', 'success', 'warning', 'danger'];
const grounds = ['canvas', 'surface', 'sunken', 'raised', 'chatGround', 'bubbleIn', 'bubbleOut'];
const softGrounds = ['accentSoft', 'successSoft', 'warningSoft', 'dangerSoft'];

describe.each(Object.entries(palettes))('the %s palette', (scheme, colors) => {
  test('keeps all text at a contrast of 4.5', () => {
    const pairs = [
      ...inks.flatMap((ink) => [...grounds, ...softGrounds].map((ground) => [ink, ground])),
      ['onAccent', 'accent'],
      ['onAccent', 'accentHover'],
      ['onInverse', 'inverse'],
    ];
    expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual(
      [],
    );
    expect(avatarGrounds[scheme].filter((ground) => contrast(colors.text, ground) < 4.5)).toEqual(
      [],
    );
  });

  test('keeps the edge of a field at a contrast of 3', () => {
    expect(contrast(colors.borderStrong, colors.surface)).toBeGreaterThan(3);
    expect(contrast(colors.borderStrong, colors.raised)).toBeGreaterThan(3);
  });
});
