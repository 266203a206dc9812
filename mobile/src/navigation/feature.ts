import type { ComponentType } from 'react';

/** The screens and effects that a feature registers for a session with a family. */
export interface FeatureModule<Routes> {
  /** Each screen is typed by its own `ScreenProps<'Name'>`. */
  screens: { [Name in keyof Routes]: ComponentType<never> };
  /** Mounted while the session has a current family, for socket listeners and other background work. */
  Effects?: ComponentType;
}
