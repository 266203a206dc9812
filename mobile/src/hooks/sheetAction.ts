import type { ReactNode } from 'react';
import type { Tone } from '../theme';
import type { IconName } from '../theme/icons';

/** A row of `ActionSheet`. Hooks such as `useReportAction` return one. */
export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  tone?: Tone;
  /** Replaces `icon`, for example with an avatar. */
  leading?: ReactNode;
  onPress(): void;
}
