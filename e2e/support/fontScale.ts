/**
 * Runs in the page, and scales text as React Native does: the font size and line height grow by `fontScale`, up to the
 * text's `maxFontSizeMultiplier` and unless `allowFontScaling` is false, while nested text inherits both properties.
 * `adjustsFontSizeToFit` is not simulated. On a server page it sets the browser's default font size instead.
 */
export function applyFontScale(fontScale) {
  globalThis.restoreFontScale?.();
  if (fontScale === 1) return;
  const sheet = new CSSStyleSheet();
  document.adoptedStyleSheets = [sheet];
  const observer = new MutationObserver(scaleNewText);
  globalThis.restoreFontScale = () => {
    observer.disconnect();
    document.adoptedStyleSheets = [];
    document.querySelectorAll('[data-scaled]').forEach((element) => delete element.dataset.scaled);
    globalThis.linden?.setFontScale(1);
    delete globalThis.restoreFontScale;
  };

  /** react-native-web drops these properties, so they are read from the components that rendered the element. */
  function findTextProperty(element, name) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.[name] !== undefined) return fiber.memoizedProps[name];
    }
    return undefined;
  }

  function getMultiplier(element) {
    if (findTextProperty(element, 'allowFontScaling') === false) return 1;
    return Math.min(fontScale, findTextProperty(element, 'maxFontSizeMultiplier') || Infinity);
  }

  function scaleNewText() {
    const elements = document.querySelectorAll(
      ':is([dir="auto"], [dir="auto"] span, input, textarea):not([data-scaled])',
    );
    // Nested text inherits its size, so sizes are read without the rules.
    sheet.disabled = true;
    const sizes = [...elements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [element, ...[fontSize, lineHeight].map((size) => parseFloat(size) * getMultiplier(element))];
    });
    for (const [element, fontSize, lineHeight] of sizes) {
      const key = `${fontSize}/${lineHeight}`;
      element.dataset.scaled = key;
      if ([...sheet.cssRules].some(({ selectorText }) => selectorText.includes(`"${key}"`))) continue;
      sheet.insertRule(
        `[data-scaled="${key}"] { font-size: ${fontSize}px !important; line-height: ${lineHeight}px !important }`,
      );
    }
    sheet.disabled = false;
  }

  if (!globalThis.linden) return void sheet.insertRule(`html { font-size: ${fontScale * 100}% }`);
  globalThis.linden.setFontScale(fontScale);
  // Layouts that read `fontScale` render again first.
  return new Promise((resolve) => setTimeout(resolve, 50)).then(() => {
    scaleNewText();
    observer.observe(document.body, { childList: true, subtree: true });
  });
}
