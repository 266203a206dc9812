import JSZip from 'jszip';
import { confirmIdentityByCode } from './mail.js';

/** Builds the member's archive and resolves to the bytes of its first part. */
export async function downloadArchive(app, member) {
  const { body } = await member.post('/api/archive');
  await confirmIdentityByCode(app, member);
  return (await member.get(`/api/archives/${body.archive.id}/parts/1`)).bytes;
}

/** The text files of the member's archive, by path. */
export async function readArchiveTexts(app, member) {
  const files = (await JSZip.loadAsync(await downloadArchive(app, member))).file(/\.(html|json)$/);
  return Object.fromEntries(await Promise.all(files.map(async (file) => [file.name, await file.async('string')])));
}
