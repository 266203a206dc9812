import { Animated, Dimensions, TextInput } from 'react-native';

let fontScale = 1;

/** A browser has no system text size. This sets the `fontScale` that layouts read; it does not scale any text. */
export function setFontScale(value: number): void {
  fontScale = value;
  visualViewport?.dispatchEvent(new Event('resize'));
}

/** Adds the parts of React Native that the app's libraries call and react-native-web lacks. */
export function installPreviewPolyfills(): void {
  // The bottom sheet calls this function, which react-native-web has only under its older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

  // `findNodeHandle` throws in a browser, so the bottom sheet asks its text inputs for their node instead.
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getScrollableNode(): unknown {
        return this;
      },
    });
  }

  // Paper's `Dialog` and `Snackbar` always set `useNativeDriver`, which react-native-web lacks.
  const { timing } = Animated;
  const timeInJavaScript: typeof timing = (value, config) => timing(value, { ...config, useNativeDriver: false });
  Object.assign(Animated, { timing: timeInJavaScript });

  // `field-sizing` makes a multiline input grow with its text, as it does on a phone.
  document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');

  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
}
