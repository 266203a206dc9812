import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { copyFile, open } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import JSZip from 'jszip';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { getPartPath } from '../../src/services/archives/parts.js';
import { remuxRecording } from '../../src/services/media/recordings.js';
import { getUploadPath, startUpload } from '../../src/services/media/uploads.js';
import { createBackup, restoreBackup } from '../../src/services/operations/backups.js';
import { createUnpaidOrder } from '../keepsakes/support.js';
import { createPremiumFamily, postPhoto } from '../premium/support.js';
import { createTemporaryDirectory } from '../support/directories.js';
import { confirmIdentityByCode } from '../support/mail.js';
import { GEOTAGGED_VIDEO } from '../support/recordings.js';
import { createPhotoBytes } from '../support/uploads.js';

vi.mock('node:fs/promises', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, copyFile: vi.fn(original.copyFile) };
});

/** Linux answers every write to this device with ENOSPC. */
const FULL_DEVICE = '/dev/full';
const AFTER_RETRY_DELAY = '2027-06-01T12:01:00.000Z';

function failWritesTo(path) {
  mkdirSync(dirname(path), { recursive: true });
  symlinkSync(FULL_DEVICE, path);
}

/** The first storage directory that the server creates has no space for the file at `getPath(id)`. */
function failFirstDirectory({ mediaStorage }, getPath) {
  const { createDirectory } = mediaStorage;
  vi.spyOn(mediaStorage, 'createDirectory').mockImplementationOnce((id) => {
    failWritesTo(getPath(id));
    return createDirectory(id);
  });
}

const createFamilyWithoutLogging = () => createPremiumFamily({ config: { logLevel: 'silent' } });

async function prepareUpload(kind, bytes) {
  const { app, ann } = await createFamilyWithoutLogging();
  const mediaId = startUpload(app.context, { ownerId: ann.userId, kind, bytes: bytes.length });
  const uploadPath = getUploadPath(app.context, mediaId);
  const url = `${await app.listen()}/api/uploads/${mediaId}`;
  const headers = { authorization: `Bearer ${ann.token}`, 'tus-resumable': '1.0.0' };
  const chunkHeaders = { ...headers, 'upload-offset': '0', 'content-type': 'application/offset+octet-stream' };
  writeFileSync(uploadPath, '');
  return {
    app,
    mediaId,
    uploadPath,
    sendBytes: () => fetch(url, { method: 'PATCH', headers: chunkHeaders, body: bytes }),
    fetchOffset: async () => Number((await fetch(url, { method: 'HEAD', headers })).headers.get('upload-offset')),
    isReady: async () => (await ann.get(`/api/media/${mediaId}`)).status === 200,
  };
}

describe.skipIf(!existsSync(FULL_DEVICE))('on a full disk', () => {
  it('an upload is refused with STORAGE_FULL, and resumes once there is space', async () => {
    const { uploadPath, sendBytes, isReady } = await prepareUpload('photo', await createPhotoBytes());
    rmSync(uploadPath);
    failWritesTo(uploadPath);

    expect((await (await sendBytes()).json()).code).toBe('STORAGE_FULL');

    rmSync(uploadPath);
    writeFileSync(uploadPath, '');
    await sendBytes();
    expect(await isReady()).toBe(true);
  });

  describe.each([
    ['photo', 'display', createPhotoBytes],
    ['video', 'full', () => GEOTAGGED_VIDEO],
    ['document', 'encrypted', () => Buffer.from('My will')],
  ])('processing a %s', (kind, fileName, createBytes) => {
    async function failProcessing() {
      const bytes = await createBytes();
      const upload = await prepareUpload(kind, bytes);
      const outputPath = upload.app.mediaStorage.getPath(upload.mediaId, fileName);
      failWritesTo(outputPath);
      return { ...upload, bytes, outputPath, response: await upload.sendBytes() };
    }

    it('answers STORAGE_FULL and leaves no partial file', async () => {
      const { response, outputPath, isReady } = await failProcessing();

      expect((await response.json()).code).toBe('STORAGE_FULL');
      expect([existsSync(dirname(outputPath)), await isReady()]).toEqual([false, false]);
    });

    it('is repeated from the received bytes when the app asks again', async () => {
      const { bytes, fetchOffset, isReady } = await failProcessing();

      expect([await fetchOffset(), await isReady()]).toEqual([bytes.length, true]);
    });
  });

  it('an archive leaves no partial file, and is built by a retry', async () => {
    const { app, ann } = await createFamilyWithoutLogging();
    await postPhoto(app, ann);
    failFirstDirectory(app, (id) => getPartPath(app.context, id, 1));
    const { archive } = (await ann.post('/api/archive')).body;
    expect((await ann.get('/api/archive')).body.archive.status).toBe('building');
    expect(existsSync(getPartPath(app.context, archive.id, 1))).toBe(false);

    await app.setTime(AFTER_RETRY_DELAY);

    await confirmIdentityByCode(app, ann);
    const { bytes } = await ann.get(`/api/archives/${archive.id}/parts/1`);
    expect((await JSZip.loadAsync(bytes, { checkCRC32: true })).file(/\.jpg$/)).toHaveLength(1);
  });

  it('a print file is not offered, and is written by a retry', async () => {
    const { app, ann, order, startCheckout, sendWebhook } = await createUnpaidOrder();
    app.context.logger.level = 'silent';
    failFirstDirectory(app, (id) => app.mediaStorage.getPath(id, 'print.pdf'));
    await sendWebhook(await startCheckout());
    expect((await ann.get(`/api/orders/${order.id}/pdf`)).body.code).toBe('PRINT_FILE_NOT_READY');

    await app.setTime(AFTER_RETRY_DELAY);

    expect((await ann.get(`/api/orders/${order.id}/pdf`)).body.trimEnd()).toMatch(/%%EOF$/);
  });
});

describe('on a disk that fills up midway', () => {
  async function createFirstBackup() {
    const { app, ann } = await createFamilyWithoutLogging();
    await postPhoto(app, ann);
    const config = { ...app, backupDirectory: createTemporaryDirectory(), backupRetentionCount: 1 };
    return { app, ann, config, backupPath: await createBackup(app.database, config, new Date(2027, 0, 1)) };
  }

  function failNextCopy() {
    vi.mocked(copyFile).mockImplementationOnce(async (_sourcePath, targetPath) => {
      writeFileSync(targetPath, 'partial');
      throw Object.assign(new Error('ENOSPC: no space left on device'), { code: 'ENOSPC' });
    });
  }

  it('a short write of a recording is continued', async () => {
    const sourcePath = join(createTemporaryDirectory(), 'video');
    writeFileSync(sourcePath, GEOTAGGED_VIDEO);
    const remuxFixture = async () => {
      const outputDirectory = createTemporaryDirectory();
      await remuxRecording({ sourcePath, outputDirectory, mimeType: 'video/mp4', kind: 'video', codecs: ['avc'] });
      return readFileSync(join(outputDirectory, 'full')).length;
    };
    const expectedLength = await remuxFixture();
    const handle = await open(sourcePath);
    await handle.close();
    const { write } = handle;
    const shortWrite = vi.spyOn(Object.getPrototypeOf(handle), 'write');
    onTestFinished(() => shortWrite.mockRestore());
    shortWrite.mockImplementation(function (data, offset, length, position) {
      return write.call(this, data, offset, Math.min(length, 1000), position);
    });

    expect(await remuxFixture()).toBe(expectedLength);
    expect(shortWrite.mock.calls.length).toBeGreaterThan(1);
  });

  it('a failed backup leaves only the previous backup in backupDirectory', async () => {
    const { app, ann, config, backupPath } = await createFirstBackup();
    await postPhoto(app, ann);
    failNextCopy();

    await expect(createBackup(app.database, config, new Date(2027, 0, 2))).rejects.toThrow('ENOSPC');

    expect(readdirSync(config.backupDirectory).map((name) => join(config.backupDirectory, name))).toEqual([backupPath]);
  });

  it('a restore fails, and leaves the data directory empty', async () => {
    const { backupPath } = await createFirstBackup();
    const dataDirectory = createTemporaryDirectory();
    failNextCopy();

    await expect(restoreBackup(backupPath, dataDirectory)).rejects.toThrow('ENOSPC');

    expect(readdirSync(dataDirectory)).toEqual([]);
  });
});
