import { SAMPLE_PHOTO_PATH } from '../support/fixtures';
import { createGedcomFile } from '../support/gedcom';

const FIELD_SELECTOR = 'input:not([type=file], [type=date], [type=time]), textarea, [contenteditable=true]';
const SEARCH_DEBOUNCE_MS = 400;
const DEFAULT_VALUE = 'Hartley';
const VALUES_BY_LABEL: [RegExp, string][] = [
  [/password/i, 'linden-demo'],
  [/^Your email$/, 'emma@example.com'],
  [/email/i, 'peggy.new@example.com'],
  [/Six-digit/, '123456'],
  [/link|web address/i, 'https://linden.example/page'],
  [/price/i, '12'],
  [/^Day$/, ''],
  [/^Year$/, '2020'],
];

/** The empty text fields of the open sheet or, without one, of the screen. */
export async function listEmptyFields(page) {
  const dialogs = await page.locator('[role=dialog], [role=alertdialog]').all();
  const locator = (dialogs.at(-1) ?? page).locator(FIELD_SELECTOR).filter({ visible: true });
  const fields = await locator.evaluateAll((elements) =>
    elements.map((element) => ({ label: element.ariaLabel, value: element.value ?? element.textContent })),
  );
  return fields.map((field, index) => ({ ...field, locator: locator.nth(index) })).filter(({ value }) => value === '');
}

export async function fillEmptyFields(page) {
  for (const { label, locator } of await listEmptyFields(page)) {
    await locator.fill(VALUES_BY_LABEL.find(([pattern]) => pattern.test(label))?.[1] ?? DEFAULT_VALUE);
  }
  await page.waitForTimeout(SEARCH_DEBOUNCE_MS);
}

/** Chooses a photo where the picker takes one, and otherwise a genealogy file. It leaves a video picker open. */
export async function answerFileChooser(chooser) {
  const acceptedTypes = await chooser.element().getAttribute('accept');
  if (acceptedTypes.includes('image')) await chooser.setFiles(SAMPLE_PHOTO_PATH);
  else if (!acceptedTypes.includes('video')) await chooser.setFiles(createGedcomFile(2));
}
