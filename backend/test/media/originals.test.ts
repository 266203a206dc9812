import ExifReader from 'exifreader';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { getMediaFile } from '../../src/services/media/files.js';
import { createNoisyImage, createUploader, downloadBytes, readLocation, readStoredFiles } from './support.js';

const FORMATS_WITH_EXIF = ['jpeg', 'png', 'webp', 'avif'];
const SECRET = 'Home: 51.5074 N';

function createXmp(properties) {
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description rdf:about="" xmlns:dc="http://purl.org/dc/elements/1.1/"
      xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/">${properties}</rdf:Description></rdf:RDF></x:xmpmeta>`;
}

function createTaggedPhoto(format, options = {}) {
  return createNoisyImage(60, 40)
    .withExif({
      IFD0: { Artist: SECRET },
      IFD2: { DateTimeOriginal: '2024:01:01 07:26:12', OffsetTimeOriginal: '+09:00' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
    })
    .withXmp(createXmp(`<photoshop:City>${SECRET}</photoshop:City>`))
    .withIccProfile('p3')
    .toFormat(format, options)
    .toBuffer();
}

function createScan(dateCreated) {
  const caption =
    '<dc:description><rdf:Alt><rdf:li xml:lang="x-default">Wedding day</rdf:li></rdf:Alt></dc:description>';
  const xmp = createXmp(`${caption}<photoshop:DateCreated>${dateCreated}</photoshop:DateCreated>`);
  return createNoisyImage(60, 40).withXmp(xmp).jpeg().toBuffer();
}

async function storePhoto(photo) {
  const { app, ann, upload } = await createUploader();
  const media = await upload('photo', photo);
  return { app, ann, media, original: await downloadBytes(media.fullUrl) };
}

const readPixels = (photo) => sharp(photo).raw().toBuffer();

describe('the original of a photo', () => {
  it.each([...FORMATS_WITH_EXIF, 'gif', 'tiff'])('has the pixels of the uploaded %s', async (format) => {
    const photo = await createTaggedPhoto(format);

    const { original } = await storePhoto(photo);

    expect((await readPixels(original)).equals(await readPixels(photo))).toBe(true);
  });

  it('has the pixels of a progressive JPEG', async () => {
    const photo = await createTaggedPhoto('jpeg', { progressive: true });

    const { original } = await storePhoto(photo);

    expect((await readPixels(original)).equals(await readPixels(photo))).toBe(true);
  });

  it.each([...FORMATS_WITH_EXIF, 'tiff'])('has the colour profile of the uploaded %s', async (format) => {
    const photo = await createTaggedPhoto(format);

    const { original } = await storePhoto(photo);

    expect((await sharp(original).metadata()).icc).toEqual((await sharp(photo).metadata()).icc);
  });

  it.each(FORMATS_WITH_EXIF)('has the date of the uploaded %s', async (format) => {
    const { original } = await storePhoto(await createTaggedPhoto(format));

    expect(ExifReader.load(original)).toMatchObject({
      DateTimeOriginal: { description: '2024:01:01 07:26:12' },
      OffsetTimeOriginal: { description: '+09:00' },
    });
  });

  it.each(['jpeg', 'png', 'webp'])('has the orientation of the uploaded %s', async (format) => {
    const photo = await createNoisyImage(60, 40).withMetadata({ orientation: 6 }).toFormat(format).toBuffer();

    const { original } = await storePhoto(photo);

    expect(await sharp(original).metadata()).toMatchObject({ orientation: 6, width: 60 });
  });

  it.each([...FORMATS_WITH_EXIF, 'tiff'])('has no location and no other tag of the uploaded %s', async (format) => {
    const { original } = await storePhoto(await createTaggedPhoto(format));

    expect(readLocation(original)).toBeUndefined();
    expect(original.includes(SECRET)).toBe(false);
  });

  it.each([...FORMATS_WITH_EXIF, 'gif'])('has none of the bytes that follow a %s', async (format) => {
    const photo = await createNoisyImage(60, 40).toFormat(format).toBuffer();

    const { app } = await storePhoto(Buffer.concat([photo, Buffer.from(`\0\0\0\x18ftypmp42${SECRET} `)]));

    expect(readStoredFiles(app).map((file) => file.includes(SECRET))).toEqual([false, false, false]);
  });

  it('has no location of a second JPEG that follows a JPEG without its end marker', async () => {
    const photo = await createNoisyImage(60, 40).jpeg().toBuffer();
    const secondPicture = await createTaggedPhoto('jpeg');

    const { original } = await storePhoto(Buffer.concat([photo.subarray(0, -2), secondPicture]));

    expect(original.includes(SECRET)).toBe(false);
  });

  it('has no comment of a GIF', async () => {
    const gif = await createNoisyImage(60, 40).gif().toBuffer();
    const comment = Buffer.concat([Buffer.of(0x21, 0xfe, SECRET.length), Buffer.from(SECRET), Buffer.of(0)]);

    const { original } = await storePhoto(Buffer.concat([gif.subarray(0, -1), comment, gif.subarray(-1)]));

    expect(original).toEqual(gif);
  });

  it('is served with its own type and extension', async () => {
    const { media } = await storePhoto(await createTaggedPhoto('png'));

    expect((await fetch(media.fullUrl)).headers.get('content-type')).toBe('image/png');
    expect(media.fileName).toMatch(/\.png$/);
  });
});

describe('a photo stored by release 1.2.0', () => {
  it.each([
    ['image/jpeg', 'full', 'jpg'],
    ['image/gif', 'animation', 'gif'],
  ])('of type %s has its "%s" file as the original', (mimeType, fileName, extension) => {
    const mediaStorage = { getPath: (_id, name) => name };

    const file = getMediaFile(mediaStorage, { id: 'photo', kind: 'photo', mimeType, originalMimeType: null });

    expect(file).toEqual({ path: fileName, mimeType, extension });
  });
});

describe('the tags of a photo', () => {
  it('give the wall-clock time beside the instant', async () => {
    const { media } = await storePhoto(await createTaggedPhoto('jpeg'));

    expect(media).toMatchObject({ takenLocalTime: '2024-01-01T07:26:12', takenAt: '2023-12-31T22:26:12.000Z' });
  });

  it.each([
    ['1962-06-02', '1962-06-02'],
    ['1898', '1898'],
    ['1962-06-02T14:30-05:00', '1962-06-02T14:30:00'],
    ['1962-02-31', null],
  ])('give the XMP date %s as %s', async (dateCreated, takenLocalTime) => {
    const { media } = await storePhoto(await createScan(dateCreated));

    expect(media.takenLocalTime).toBe(takenLocalTime);
  });

  it('give the caption to the uploader only', async () => {
    const { app, ann, media } = await storePhoto(await createScan('1962'));
    const ben = await app.addMember('Ben', { familyId: ann.familyId });
    await ann.post(`${ann.familyPath}/posts`, { text: '', audience: 'all', mediaIds: [media.id] });

    expect([media.caption, (await ben.get(`/api/media/${media.id}`)).body.caption]).toEqual(['Wedding day', null]);
  });
});
