import type { AppConfig } from '../config.js';
import { renderEmblem, type EmblemName } from './emblem.js';
import { html } from './html.js';
import type { PageContent } from './layout.js';

export function createMessagePage(title: string, message: string, emblem: EmblemName = 'alert'): PageContent {
  return {
    title,
    body: html`<section class="card centered">
      ${renderEmblem(emblem)}
      <h1>${title}</h1>
      <p>${message}</p>
    </section>`,
  };
}

/** The page behind a link that the phone did not hand to the app. The button uses the app's own scheme. */
export function createOpenAppPage(
  config: AppConfig,
  page: { title: string; message: string; appPath: string; hint?: string },
): PageContent {
  const stores = [
    { name: 'App Store', url: config.releases.ios.storeUrl },
    { name: 'Google Play', url: config.releases.android.storeUrl },
  ];
  return {
    title: page.title,
    body: html`<section class="card centered">
        <img src="/assets/logo.svg" alt="" width="72" height="72" />
        <h1>${page.title}</h1>
        <p>${page.message}</p>
        <a class="button" href="linden:/${page.appPath}">Open in Linden</a>
      </section>
      <section class="card centered">
        <p class="muted">${page.hint ?? 'Open this page on a phone that has Linden.'}</p>
        ${stores.map(({ name, url }) => url && html`<a class="button secondary" href="${url}">Get Linden on ${name}</a>`)}
      </section>`,
  };
}

/** A page whose single button posts back to its own address, because a GET must change nothing. */
export function createConfirmationPage(page: {
  title: string;
  message: string;
  buttonLabel: string;
  emblem: EmblemName;
  isDestructive?: boolean;
}): PageContent {
  return {
    title: page.title,
    body: html`<form class="card centered" method="post">
      ${renderEmblem(page.emblem)}
      <h1>${page.title}</h1>
      <p>${page.message}</p>
      <button class="button ${page.isDestructive && 'danger'}">${page.buttonLabel}</button>
    </form>`,
  };
}

export function createDeletionRequestPage(error?: string): PageContent {
  return {
    title: 'Delete your account',
    body: html`<form class="card" method="post">
      <h1>Delete your account</h1>
      <p>We’ll email you a link to confirm. You can also do this in the app, under Settings.</p>
      <label class="label" for="email">Your email</label>
      <input class="input" id="email" name="email" type="email" autocomplete="email" required />
      ${error && html`<p class="error" role="alert">${error}</p>`}
      <button class="button">Email me the link</button>
    </form>`,
  };
}
