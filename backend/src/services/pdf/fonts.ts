import { createRequire } from 'node:module';
import { openSync, type Font } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

const FRAUNCES = resolve('@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf');
const NOTO_SERIF = resolve('@expo-google-fonts/noto-serif/400Regular/NotoSerif_400Regular.ttf');
const NOTO_SERIF_BOLD = resolve('@expo-google-fonts/noto-serif/600SemiBold/NotoSerif_600SemiBold.ttf');
const NOTO_SERIF_ITALIC = resolve('@expo-google-fonts/noto-serif/400Regular_Italic/NotoSerif_400Regular_Italic.ttf');
const NUNITO = resolve('@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf');
const CAVEAT = resolve('@expo-google-fonts/caveat/500Medium/Caveat_500Medium.ttf');
const NOTO_SANS = resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');
const NOTO_EMOJI = resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf');

function listScriptFonts(weight: '400Regular' | '600SemiBold'): string[] {
  return [
    resolve(`@expo-google-fonts/noto-naskh-arabic/${weight}/NotoNaskhArabic_${weight}.ttf`),
    resolve(`@expo-google-fonts/noto-sans-hebrew/${weight}/NotoSansHebrew_${weight}.ttf`),
    // It also has traditional characters, kana and kanji.
    resolve(`@expo-google-fonts/noto-sans-sc/${weight}/NotoSansSC_${weight}.ttf`),
    resolve(`@expo-google-fonts/noto-sans-kr/${weight}/NotoSansKR_${weight}.ttf`),
  ];
}

const FALLBACK_FONTS = [NOTO_SANS, NOTO_EMOJI, ...listScriptFonts('400Regular')];
const BOLD_FALLBACK_FONTS = [NOTO_SANS, NOTO_EMOJI, ...listScriptFonts('600SemiBold')];

/** Font files in order of preference. A file is read only once a character is in none of those before it. */
const FONT_STACKS = {
  heading: [FRAUNCES, NOTO_SERIF_BOLD, ...BOLD_FALLBACK_FONTS],
  body: [NOTO_SERIF, ...FALLBACK_FONTS],
  italic: [NOTO_SERIF_ITALIC, ...FALLBACK_FONTS],
  label: [NUNITO, ...FALLBACK_FONTS],
  handwriting: [CAVEAT, ...FALLBACK_FONTS],
};

export type Typeface = keyof typeof FONT_STACKS;

export interface TextRun {
  fontPath: string;
  text: string;
}

const REPLACEMENT_RUN: TextRun = { fontPath: NOTO_SANS, text: '\uFFFD' };
// The zero-width joiner and the tag characters stay, because emoji sequences are made with them. So does the
// non-joiner after an Arabic letter, where Persian spells with it.
const INVISIBLE_CHARACTERS =
  /(?![\n\u200D\u{E0020}-\u{E007F}]|(?<=\p{Script=Arabic})\u200C)[\p{Cc}\p{Cf}\p{Variation_Selector}]/gu;

const graphemeSegmenter = new Intl.Segmenter('en');
const coverageByFont = new Map<string, Set<number>>();

function canRender(fontPath: string, text: string): boolean {
  const coverage = coverageByFont.get(fontPath) ?? new Set((openSync(fontPath) as Font).characterSet);
  coverageByFont.set(fontPath, coverage);
  return [...text].every((character) => coverage.has(character.codePointAt(0) ?? 0));
}

function findFont(text: string, typeface: Typeface): string | undefined {
  return FONT_STACKS[typeface].find((fontPath) => canRender(fontPath, text));
}

export function normalizeText(text: string): string {
  return text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC');
}

export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

/** Gives each grapheme of a normalized word the first font that has it. One that no font has becomes U+FFFD. */
export function splitIntoRuns(word: string, typeface: Typeface): TextRun[] {
  const [preferredFont = NOTO_SANS] = FONT_STACKS[typeface];
  if (canRender(preferredFont, word)) return [{ fontPath: preferredFont, text: word }];
  return mergeRuns(
    splitGraphemes(word).map((text) => {
      const fontPath = findFont(text, typeface);
      return fontPath ? { fontPath, text } : REPLACEMENT_RUN;
    }),
  );
}

/** Joins neighbouring runs of the same font. */
export function mergeRuns(runs: TextRun[]): TextRun[] {
  const mergedRuns: TextRun[] = [];
  for (const run of runs) {
    const previousRun = mergedRuns.at(-1);
    if (previousRun?.fontPath === run.fontPath) previousRun.text += run.text;
    else mergedRuns.push({ ...run });
  }
  return mergedRuns;
}

/** The distinct characters of `text` that no embedded font has, such as Thai or Tamil ones. */
export function listUnprintableCharacters(text: string): string[] {
  return [...new Set(normalizeText(text))].filter(
    (character) => character > '~' && findFont(character, 'label') === undefined,
  );
}
