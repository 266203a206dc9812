import { clsx } from 'clsx';
import { Temporal } from 'temporal-polyfill';
import { LIMITS } from '../limits.js';
import type { GuestCard } from '../services/cards/guests.js';
import { renderEmblem, type EmblemName } from './emblem.js';
import { describeGuestError } from './guestErrors.js';
import { html, type Html } from './html.js';
import type { PageContent } from './layout.js';

/** What a submission without the script returns to the form. */
export interface GuestFormState {
  entryId: string;
  guestName?: string;
  text?: string;
  errorCode?: string;
}

const STYLESHEET = html`<link rel="stylesheet" href="/assets/guest.css" />`;

const KIND_LABELS = { text: 'Write', photo: 'Photo', voice: 'Voice', video: 'Video' };

function renderHero(hero: { icon: EmblemName; isFestive: boolean; heading: string; note: string }): Html {
  return html`<section class="${clsx('card hero centered', hero.isFestive ? 'festive' : 'quiet')}">
    ${renderEmblem(hero.icon)}
    <h1>${hero.heading}</h1>
    <p>${hero.note}</p>
  </section>`;
}

/** "Friday 15 January". */
function formatBirthday({ birthday }: GuestCard): string {
  return Temporal.PlainDate.from(birthday).toLocaleString('en-GB', { weekday: 'long', day: 'numeric', month: 'long' });
}

// The script shows these; without it the form takes a written message.
const MEDIA_FIELDS = html`<fieldset id="kinds" class="kinds" hidden>
    <legend class="visually-hidden">What would you like to add?</legend>
    ${Object.entries(KIND_LABELS).map(
      ([kind, label]) =>
        html`<label>
          <input class="visually-hidden" type="radio" name="kind" value="${kind}" ${kind === 'text' && 'checked'} />
          <span class="chip">${label}</span>
        </label>`,
    )}
  </fieldset>
  <div id="photo-panel" class="panel" hidden>
    <img id="photo-preview" class="preview" alt="Your photo" hidden />
    <label>
      <input id="photo-file" class="visually-hidden" type="file" accept="image/*" />
      <span class="button secondary">Choose a photo</span>
    </label>
    <p id="photo-name" class="muted"></p>
  </div>
  <div id="voice-panel" class="panel" hidden>
    <audio id="voice-preview" class="preview" controls hidden></audio>
    <meter id="voice-level" aria-label="Microphone level" hidden></meter>
    <button id="record" class="button secondary" type="button">Start recording</button>
    <p id="voice-time" class="muted">Up to ${LIMITS.cardVoiceSeconds / 60} minutes</p>
  </div>
  <div id="video-panel" class="panel" hidden>
    <video id="video-preview" class="preview" controls playsinline hidden></video>
    <label>
      <input id="video-capture" class="visually-hidden" type="file" accept="video/*" capture="user" />
      <span class="button secondary">Record a video</span>
    </label>
    <label>
      <input id="video-file" class="visually-hidden" type="file" accept="video/*" />
      <span class="button secondary">Choose a video</span>
    </label>
    <p id="video-name" class="muted">Up to ${LIMITS.cardVideoSeconds} seconds</p>
  </div>`;

export function renderSigningPage(
  card: GuestCard,
  { entryId, guestName, text, errorCode }: GuestFormState,
): PageContent {
  const { firstName } = card;
  const isFestive = card.kind === 'birthday';
  const heading = isFestive ? `Sign ${firstName}’s card` : `Remembering ${firstName}`;
  const note = isFestive
    ? `It’s a surprise until ${formatBirthday(card)}. No account needed.`
    : `Share a memory for ${formatBirthday(card)}. No account needed.`;
  return {
    title: heading,
    head: html`${STYLESHEET}
      <script type="module" src="/assets/dist/guest.js"></script>`,
    body: html`${renderHero({ icon: isFestive ? 'gift' : 'heart', isFestive, heading, note })}
      <form id="entry" class="card" method="post">
        <input type="hidden" name="entryId" value="${entryId}" />
        <label class="label" for="guest-name">Your name</label>
        <input id="guest-name" class="input" name="guestName" autocomplete="name" required value="${guestName}" />
        ${MEDIA_FIELDS}
        <label id="text-label" class="label" for="text">Your message</label>
        <textarea id="text" class="input handwriting" name="text" rows="5" required>${text}</textarea>
        <p id="error" class="error" role="alert">${errorCode && describeGuestError(errorCode)}</p>
        <progress id="progress" aria-label="Sending" hidden></progress>
        <button id="submit" class="button">Add to the card</button>
      </form>
      <p class="muted centered">Only ${firstName}’s family will see what you add.</p>`,
  };
}

export function renderThanksPage(card: GuestCard, signingPath: string): PageContent {
  const isFestive = card.kind === 'birthday';
  const reader = isFestive ? card.firstName : 'The family';
  const note = `It’s on the card. ${reader} will see it on ${formatBirthday(card)}.`;
  return {
    title: 'Thank you',
    head: STYLESHEET,
    body: html`${renderHero({ icon: 'check', isFestive, heading: 'Thank you!', note })}
    ${card.remainingEntryCount > 0 && html`<a class="button secondary" href="${signingPath}">Add something else</a>`}`,
  };
}

const REFUSAL_HEADINGS: Record<string, string> = {
  NOT_FOUND: 'We can’t find this card',
  CARD_CLOSED: 'This card is closed',
  DEVICE_LIMIT_REACHED: 'You’ve signed this card',
};

export function renderRefusalPage(code: string): PageContent {
  const heading = REFUSAL_HEADINGS[code] ?? 'That didn’t work';
  const isFestive = code === 'DEVICE_LIMIT_REACHED';
  const body = renderHero({ icon: isFestive ? 'check' : 'mail', isFestive, heading, note: describeGuestError(code) });
  return { title: heading, head: STYLESHEET, body };
}
