import type { AppConfig } from '../config.js';
import type { InvitePreview } from '../schemas/invites.js';
import { renderEmblem, type EmblemName } from './emblem.js';
import { html, type Html } from './html.js';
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

function renderOpenButton(appPath: string): Html {
  return html`<a class="button" href="linden:/${appPath}">Open in Linden</a>`;
}

function renderStoreButtons({ releases }: AppConfig): Html {
  const stores = [
    { name: 'the App Store', url: releases.ios.storeUrl },
    { name: 'Google Play', url: releases.android.storeUrl },
  ];
  return html`${stores.map(({ name, url }) => url && html`<a class="button secondary" href="${url}">Get Linden on ${name}</a>`)}`;
}

/** The page behind a link that the phone did not hand to the app. The button uses the app's own scheme. */
export function createOpenAppPage(
  config: AppConfig,
  page: { title: string; message: string; appPath: string; emblem: EmblemName; hint?: string },
): PageContent {
  return {
    title: page.title,
    body: html`<section class="card centered">
        ${renderEmblem(page.emblem)}
        <h1>${page.title}</h1>
        <p>${page.message}</p>
        ${renderOpenButton(page.appPath)}
      </section>
      <section class="footnote centered">
        <p class="muted">${page.hint ?? 'Open this page on a phone that has Linden.'}</p>
        ${renderStoreButtons(config)}
      </section>`,
  };
}

/** It leaves out the inviter's photo, which messaging apps would copy into their link previews. */
export function createInvitePage(
  config: AppConfig,
  token: string,
  { familyName, inviterName }: InvitePreview,
): PageContent {
  const title = `Join ${familyName}`;
  return {
    title,
    body: html`<section class="card centered festive">
        ${renderEmblem('heart')}
        <h1>${title}</h1>
        <p>${inviterName} invited you to Linden: photos, birthday cards and life stories, for your family alone.</p>
        ${renderOpenButton(`/invite/${token}`)}
      </section>
      <section class="card">
        <h2>New to Linden?</h2>
        <ol class="steps">
          <li>Install Linden on your phone. It’s free.</li>
          <li>Tap your invite link again. Or copy it, open Linden and choose “I have an invite”.</li>
        </ol>
        ${renderStoreButtons(config)}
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
    body: html`<form class="card centered ${page.isDestructive && 'destructive'}" method="post">
      ${renderEmblem(page.emblem)}
      <h1>${page.title}</h1>
      <p>${page.message}</p>
      <button class="button ${page.isDestructive && 'danger'}">${page.buttonLabel}</button>
    </form>`,
  };
}

export function createDeletionRequestPage(refusedEmail?: string): PageContent {
  const isRefused = refusedEmail !== undefined;
  return {
    title: 'Delete your account',
    body: html`<form class="card" method="post">
      <h1>Delete your account</h1>
      <p>We’ll email you a link to confirm. You can also do this in the app, under Settings.</p>
      <label class="label" for="email">Your email</label>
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
      ${isRefused && html`<p class="error" role="alert">That doesn’t look like an email address.</p>`}
      <button class="button">Email me the link</button>
    </form>`,
  };
}
