import { readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';
import type { Translator } from '../i18n/index.js';
import type { ArchiveEntry, ArchiveFile, SectionContents } from '../services/archives/contents.js';
import { formatDetails } from './archiveDetails.js';
import { html, type Html } from './html.js';

const LOGO_SVG = readFileSync(new URL('../../public/logo.svg', import.meta.url), 'utf8');

const STYLE = `
  body { max-width: 720px; margin: 0 auto; padding: 12px; background: #eff6f9; color: #14262e; font: 1.0625rem/1.55 Nunito, system-ui, sans-serif; overflow-wrap: anywhere; }
  header { padding: 24px 20px; background: linear-gradient(#0a6a8c, #074e69); border-radius: 18px; color: #fff; }
  header svg { display: block; width: 48px; margin-bottom: 12px; border: 2px solid #fff; border-radius: 15px; background: #fff; }
  h1 { margin: 0; font-size: min(1.75rem, 10vw); line-height: 1.25; } h2 { margin: 24px 4px 0; padding-top: 16px; } h3, p { margin: 6px 0; } a { color: #0a6a8c; }
  nav, article { margin: 12px 0; padding: 14px 18px; background: #fff; border-radius: 18px; }
  nav { padding-block: 4px; columns: 16rem; column-gap: 32px; }
  nav a { display: flex; justify-content: space-between; gap: 12px; padding: 10px 0; break-inside: avoid; font-weight: 700; text-decoration: none; }
  nav a:not(:last-child) { border-bottom: 1px solid #d8e3e8; }
  nav span { flex: none; color: #526c78; font-weight: 400; }
  img, video, audio { max-width: 100%; max-height: 420px; margin-top: 6px; border-radius: 10px; }
  .text { white-space: pre-wrap; } .details { color: #526c78; font-size: 0.875rem; }`;

function renderFile(t: Translator, { kind, path }: ArchiveFile): Html {
  if (kind === 'photo')
    return html`<a href="${path}"><img src="${path}" alt="${t('archive.photo')}" loading="lazy" /></a>`;
  if (kind === 'video') return html`<video src="${path}" controls preload="none"></video>`;
  return kind === 'audio'
    ? html`<audio src="${path}" controls preload="none"></audio>`
    : html`<a href="${path}">${t('archive.openFile')}</a>`;
}

/** `bodyHtml` was sanitized when it was saved. */
function renderJournalBody(t: Translator, bodyHtml: string, files: ArchiveFile[]): Html {
  const findPath = (id: string): string => files.find(({ mediaId }) => mediaId === id)?.path ?? '';
  return {
    markup: bodyHtml.replace(
      /<img data-media-id="([\w-]+)"/g,
      (_tag, id: string) => `<img alt="${escapeHtml(t('archive.photo'))}" src="${findPath(id)}"`,
    ),
  };
}

function renderEntry(t: Translator, { record, files }: ArchiveEntry, timeZone: string): string {
  const { title, text, html: bodyHtml } = record;
  return html`<article>
    ${title && html`<h3>${title}</h3>`}
    <p class="details">${formatDetails(t, record, timeZone)}</p>
    ${text && html`<p class="text">${text}</p>`}
    ${bodyHtml ? renderJournalBody(t, String(bodyHtml), files) : files.map((file) => renderFile(t, file))}
  </article>`.markup;
}

/** Yields the archive's index.html in chunks. The page references no remote resource. */
export async function* renderArchivePage(
  t: Translator,
  sections: SectionContents[],
  timeZone: string,
  partCount: number,
): AsyncIterable<string> {
  const title = escapeHtml(t('archive.title'));
  yield `<!doctype html><html lang="${t('formats.language')}"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title><style>${STYLE}</style><main>
    <header>${LOGO_SVG}<h1>${title}</h1><p>${escapeHtml(t('archive.introduction'))}</p></header>`;
  if (partCount > 1) yield html`<p>${t('archive.partsHint', { partCount })}</p>`.markup;
  yield html`<nav>
    ${sections.map(({ name, entryCount }) => html`<a href="#${name}">${t(`archive.sections.${name}`)} <span>${entryCount}</span></a>`)}
  </nav>`.markup;
  for (const section of sections) {
    yield html`<h2 id="${section.name}">${t(`archive.sections.${section.name}`)}</h2>`.markup;
    for await (const entry of section.readEntries()) yield renderEntry(t, entry, timeZone);
  }
  yield '</main></html>';
}
