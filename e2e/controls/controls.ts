import { expect } from '@playwright/test';

const ROLES = ['button', 'link', 'tab', 'switch', 'checkbox', 'radio', 'menuitem'];
const CONTROL_SELECTOR = ['button', 'a[href]', ...ROLES.map((role) => `[role=${role}]`)].join(', ');
const FIND_TIMEOUT_MS = 5000;

/** Patterns that normalize a control's `name` to its `kind`, so that the rows of one list share a `kind`. */
const VARIABLE_PARTS: [RegExp, string][] = [
  [/^([^\s,]+ ){5}.*([.?]|, Answered)$/s, '<sentence>'],
  [/.*, Open the question$/, '<question>'],
  [/[,:\n].*/s, ''],
  [
    /\b(Emma|Daniel|Helen|Walter|Claire|Tom|Marcus|Lily|Noah|Rose|Biscuit|June Alvarez|Arthur|Sophie)( (Hartley|Whitfield|Bell))?\b/g,
    '<person>',
  ],
  [
    /\b(Jan(uary)?|Feb(ruary)?|Mar(ch)?|Apr(il)?|May|June?|July?|Aug(ust)?|Sep(tember)?|Oct(ober)?|Nov(ember)?|Dec(ember)?)\b/g,
    '<month>',
  ],
  [/\b(Mon|Tue|Wed|Thu|Fri|Sat|Sun)([a-z]*day)?\b/g, '<weekday>'],
  [/\d+/g, '<number>'],
];

function maskName(name) {
  return VARIABLE_PARTS.reduce((maskedName, [pattern, mask]) => maskedName.replace(pattern, mask), name);
}

/** Runs in the page. While a sheet or dialog is open, only its descendants among `elements` are tappable. */
function describeTappableElements(elements) {
  const dialog = [...document.querySelectorAll('[role=dialog], [role=alertdialog]')].at(-1);
  return elements
    .map((element, elementIndex) => ({ element, elementIndex }))
    .filter(({ element }) => (dialog ?? document).contains(element) && element.checkVisibility())
    .filter(({ element }) => !element.closest('[aria-hidden=true]') && !element.matches('[aria-disabled=true]'))
    .map(({ element, elementIndex }) => ({
      elementIndex,
      role: element.role ?? element.localName,
      name: element.ariaLabel ?? element.innerText,
      dialogName: dialog?.ariaLabel,
      isSelectedOption: element.matches('[role=radio][aria-checked=true], [role=tab][aria-selected=true]'),
    }));
}

/** The enabled controls, without selected options. `kind` and `occurrence` find a control again after a reload. */
export async function listControls(page) {
  const locator = page.locator(CONTROL_SELECTOR);
  const controls = (await locator.evaluateAll(describeTappableElements))
    .filter(({ isSelectedOption }) => !isSelectedOption)
    .map(({ elementIndex, role, name, dialogName }) => ({
      name,
      kind: `${dialogName ? `${maskName(dialogName)} › ` : ''}${role} "${maskName(name)}"`,
      isInDialog: Boolean(dialogName),
      locator: locator.nth(elementIndex),
    }));
  return controls.map((control, index) => ({
    ...control,
    occurrence: controls.slice(0, index).filter(({ kind }) => kind === control.kind).length,
  }));
}

/** Returns the first and the last of `controls` for each `kind`. */
export function sampleControls(controls) {
  return controls.filter(
    (control) => control.occurrence === 0 || control === controls.findLast(({ kind }) => kind === control.kind),
  );
}

/** Resolves to the element itself, because scrolling a list of recycled rows changes the index of a locator. */
export async function findControl(page, { kind, occurrence }) {
  let control;
  await expect(async () => {
    control = (await listControls(page)).find((other) => other.kind === kind && other.occurrence === occurrence);
    expect(control, `Control ${kind} (occurrence ${occurrence}) after the same steps`).toBeDefined();
  }).toPass({ timeout: FIND_TIMEOUT_MS });
  return control.locator.elementHandle();
}
