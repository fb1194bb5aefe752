import type { ColorName } from './tokens';

export const tones = {
  neutral: { ink: 'muted', ground: 'canvas' },
  accent: { ink: 'accent', ground: 'accentSoft' },
  success: { ink: 'success', ground: 'successSoft' },
  warning: { ink: 'warning', ground: 'warningSoft' },
  danger: { ink: 'danger', ground: 'dangerSoft' },
} satisfies Record<string, { ink: ColorName; ground: ColorName }>;

export type Tone = keyof typeof tones;
