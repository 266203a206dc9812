import type { Translator } from '../i18n/index.js';
import { html } from './html.js';
import type { PageContent } from './layout.js';

export function createLegalPage(
  t: Translator,
  document: 'terms' | 'privacy' | 'childSafety',
  supportEmail: string,
): PageContent {
  const { title, sections } = t(`legal.${document}`, { returnObjects: true });
  return {
    title,
    body: html`<article class="card">
      <h1>${title}</h1>
      ${Object.values(sections).map(
        ({ heading, text }) =>
          html`<h2>${heading}</h2>
            <p>${text}</p>`,
      )}
      <h2>${t('legal.contact')}</h2>
      <p><a href="mailto:${supportEmail}">${supportEmail}</a></p>
    </article>`,
  };
}
