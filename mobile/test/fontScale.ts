import { Dimensions } from 'react-native';

/** Sets a phone-sized window with `fontScale`. Call it before rendering; the setup resets it for each test. */
export function setFontScale(fontScale) {
  const size = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: size, screen: size });
}
