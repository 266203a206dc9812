import type { ComponentType } from 'react';

/** What a feature adds to the signed-in app. */
export interface FeatureModule<Routes> {
  /** Each screen is typed by its own `ScreenProps<'Name'>`. */
  screens: { [Name in keyof Routes]: ComponentType<never> };
  /** Mounted for as long as a family is open: socket listeners and other background work. */
  Effects?: ComponentType;
}
