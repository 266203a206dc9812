import type { IconName } from '../ui';

export const BENEFIT_ICONS = {
  vault: 'lock',
  timeCapsules: 'clock',
  yearbook: 'book',
  familyTv: 'tv',
  discount: 'shopping-bag',
  badge: 'star',
} as const satisfies Record<string, IconName>;

export type Benefit = keyof typeof BENEFIT_ICONS;
