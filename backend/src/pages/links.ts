import type { AppConfig } from '../config.js';
import type { pages } from '../i18n/en/pages.js';
import type { Translator } from '../i18n/index.js';
import type { InvitePreview } from '../schemas/invites.js';
import { renderEmblem, type EmblemName } from './emblem.js';
import { html, type Html } from './html.js';
import type { PageContent } from './layout.js';

export type MessageKey = keyof typeof pages.messages;

export function createMessagePage(t: Translator, key: MessageKey, emblem: EmblemName = 'alert'): PageContent {
  const { title, message } = t(`pages.messages.${key}`, { returnObjects: true });
  return {
    title,
    body: html`<section class="card centered">
      ${renderEmblem(emblem)}
      <h1>${title}</h1>
      <p>${message}</p>
    </section>`,
  };
}

function renderOpenButton(t: Translator, appPath: string): Html {
  return html`<a class="button" href="linden:/${appPath}">${t('pages.openApp')}</a>`;
}

function renderStoreButtons(t: Translator, { releases }: AppConfig): Html {
  return html`${(['ios', 'android'] as const).map((platform) => {
    const url = releases[platform].storeUrl;
    return url && html`<a class="button secondary" href="${url}">${t(`pages.stores.${platform}`)}</a>`;
  })}`;
}

/** The fallback for an app link that opened in a browser. The button's URL is `appPath` under the `linden:` scheme. */
export function createOpenAppPage(
  t: Translator,
  config: AppConfig,
  page: { key: keyof typeof pages.appLinks; appPath: string; emblem: EmblemName; hintKey?: 'codeHint' | 'closeHint' },
): PageContent {
  const { title, message } = t(`pages.appLinks.${page.key}`, { returnObjects: true });
  return {
    title,
    body: html`<section class="card centered">
        ${renderEmblem(page.emblem)}
        <h1>${title}</h1>
        <p>${message}</p>
        ${renderOpenButton(t, page.appPath)}
      </section>
      <section class="footnote centered">
        <p class="muted">${t(`pages.${page.hintKey ?? 'openAppHint'}`)}</p>
        ${renderStoreButtons(t, config)}
      </section>`,
  };
}

/** Omits the inviter's photo, which messaging apps would copy into link previews. */
export function createInvitePage(
  t: Translator,
  config: AppConfig,
  token: string,
  { familyName, inviterName }: InvitePreview,
): PageContent {
  const title = t('pages.invite.title', { familyName });
  return {
    title,
    body: html`<section class="card centered festive">
        ${renderEmblem('heart')}
        <h1>${title}</h1>
        <p>${t('pages.invite.message', { inviterName })}</p>
        ${renderOpenButton(t, `/invite/${token}`)}
      </section>
      <section class="card">
        <h2>${t('pages.invite.stepsHeading')}</h2>
        <ol class="steps">
          <li>${t('pages.invite.installStep')}</li>
          <li>${t('pages.invite.openStep')}</li>
        </ol>
        ${renderStoreButtons(t, config)}
      </section>`,
  };
}

/** The form POSTs to the page's own URL, because a GET must have no side effects. */
export function createConfirmationPage(
  t: Translator,
  page: {
    key: keyof typeof pages.confirmations;
    values?: Record<string, string>;
    emblem: EmblemName;
    isDestructive?: boolean;
  },
): PageContent {
  const { title, message, buttonLabel } = t(`pages.confirmations.${page.key}`, { ...page.values, returnObjects: true });
  return {
    title,
    body: html`<form class="card centered ${page.isDestructive && 'destructive'}" method="post">
      ${renderEmblem(page.emblem)}
      <h1>${title}</h1>
      <p>${message}</p>
      <button class="button ${page.isDestructive && 'danger'}">${buttonLabel}</button>
    </form>`,
  };
}

export function createDeletionRequestPage(t: Translator, refusedEmail?: string): PageContent {
  const isRefused = refusedEmail !== undefined;
  return {
    title: t('pages.deletionRequest.title'),
    body: html`<form class="card" method="post">
      <h1>${t('pages.deletionRequest.title')}</h1>
      <p>${t('pages.deletionRequest.message')}</p>
      <label class="label" for="email">${t('pages.deletionRequest.emailLabel')}</label>
      <input
        class="input"
        id="email"
        name="email"
        type="email"
        autocomplete="email"
        required
        value="${refusedEmail}"
        aria-invalid="${String(isRefused)}"
      />
      ${isRefused && html`<p class="error" role="alert">${t('pages.deletionRequest.invalidEmail')}</p>`}
      <button class="button">${t('pages.deletionRequest.buttonLabel')}</button>
    </form>`,
  };
}
