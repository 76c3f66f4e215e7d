// The foreground and background color of each status tone.
import type { ColorName } from './tokens.ts';

export type Tone = 'neutral' | 'accent' | 'positive' | 'caution' | 'danger';

export const TONE_COLORS: Record<Tone, { text: ColorName; wash: ColorName }> = {
  neutral: { text: 'muted', wash: 'inset' },
  accent: { text: 'accent', wash: 'accentWash' },
  positive: { text: 'positive', wash: 'positiveWash' },
  caution: { text: 'caution', wash: 'cautionWash' },
  danger: { text: 'danger', wash: 'dangerWash' },
};
