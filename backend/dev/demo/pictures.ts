import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as openPeeps from '@dicebear/open-peeps';
import { createAvatar } from '@dicebear/core';
import sharp from 'sharp';

const GREY_HAIR = 'e3e3e3';

/** Makes a scene 1,778 pixels wide, which prints on the wall calendar without a low-resolution warning. */
const SVG_DENSITY = 80;

const AVATAR_OPTIONS: Record<string, openPeeps.Options> = {
  'avatar-mother': { head: ['long'], skinColor: ['ffdbb4'] },
  'avatar-father': { head: ['short1'], skinColor: ['edb98a'] },
  'avatar-middle-aged-woman-blonde': { head: ['grayMedium'], headContrastColor: [GREY_HAIR], skinColor: ['ffdbb4'] },
  'avatar-senior-man': {
    head: ['grayShort'],
    headContrastColor: [GREY_HAIR],
    skinColor: ['ffdbb4'],
    accessoriesProbability: 100,
  },
  'avatar-young-woman-red-hair': { head: ['mediumBangs2'], headContrastColor: ['c2562c'], skinColor: ['ffdbb4'] },
  'avatar-middle-aged-man-beard': {
    head: ['noHair1'],
    skinColor: ['edb98a'],
    facialHair: ['full'],
    facialHairProbability: 100,
  },
  'avatar-adult-man-blazer': { head: ['flatTop'], skinColor: ['ae5d29'] },
  'avatar-girl': { head: ['buns'], skinColor: ['ffdbb4'] },
  'avatar-boy': { head: ['short5'], skinColor: ['edb98a'] },
  'avatar-elderly-woman': { head: ['grayBun'], headContrastColor: [GREY_HAIR], skinColor: ['ffdbb4'] },
  'avatar-adult-woman-glasses': { head: ['longCurly'], skinColor: ['d08b5b'], accessoriesProbability: 100 },
};

function drawAvatar(name: string): string {
  return createAvatar(openPeeps, {
    seed: name,
    size: 480,
    face: ['smile'],
    accessories: ['glasses'],
    accessoriesProbability: 0,
    facialHairProbability: 0,
    maskProbability: 0,
    backgroundColor: ['a9d9ec', 'f7c5b0', 'f9dc9f', 'b5e0c3'],
    ...AVATAR_OPTIONS[name],
  }).toString();
}

/** `<name>.jpg` from `photoDirectory` if it has one; otherwise the illustration of that name. */
export async function loadPicture(name: string, photoDirectory?: string): Promise<Buffer> {
  const photoPath = photoDirectory && join(photoDirectory, `${name}.jpg`);
  if (photoPath && existsSync(photoPath)) return readFile(photoPath);
  const svg =
    name in AVATAR_OPTIONS
      ? Buffer.from(drawAvatar(name))
      : await readFile(new URL(`./scenes/${name}.svg`, import.meta.url));
  return sharp(svg, { density: SVG_DENSITY }).jpeg({ quality: 90 }).toBuffer();
}
