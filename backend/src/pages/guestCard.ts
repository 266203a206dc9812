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

interface Hero {
  icon: EmblemName;
  tone: 'festive' | 'memorial' | 'neutral';
  heading: string;
  /** Each starts a line. */
  notes: string[];
}

function renderHero({ icon, tone, heading, notes }: Hero): Html {
  return html`<section class="${clsx('card hero centered', tone)}">
    ${renderEmblem(icon)}
    <h1>${heading}</h1>
    ${notes.map((note) => html`<p>${note}</p>`)}
  </section>`;
}

function getTone({ kind }: GuestCard): Hero['tone'] {
  return kind === 'birthday' ? 'festive' : 'memorial';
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
    ${renderEmblem('image')}
    <p id="photo-name" class="muted">An old one or a new one</p>
    <label>
      <input id="photo-file" class="visually-hidden" type="file" accept="image/*" />
      <span class="button secondary">Choose a photo</span>
    </label>
  </div>
  <div id="voice-panel" class="panel" hidden>
    <audio id="voice-preview" class="preview" controls hidden></audio>
    ${renderEmblem('microphone')}
    <p id="voice-time" class="muted">Up to ${LIMITS.cardVoiceSeconds / 60} minutes</p>
    <meter id="voice-level" aria-label="Microphone level" hidden></meter>
    <button id="record" class="button secondary" type="button">Start recording</button>
  </div>
  <div id="video-panel" class="panel" hidden>
    <video id="video-preview" class="preview" controls playsinline hidden></video>
    ${renderEmblem('video')}
    <p id="video-name" class="muted">Up to ${LIMITS.cardVideoSeconds} seconds</p>
    <label>
      <input id="video-capture" class="visually-hidden" type="file" accept="video/*" capture="user" />
      <span class="button secondary">Record a video</span>
    </label>
    <label>
      <input id="video-file" class="visually-hidden" type="file" accept="video/*" />
      <span class="button outline">Choose a video</span>
    </label>
  </div>`;

export function renderSigningPage(
  card: GuestCard,
  { entryId, guestName, text, errorCode }: GuestFormState,
): PageContent {
  const { firstName } = card;
  const isFestive = card.kind === 'birthday';
  const heading = isFestive ? `Sign ${firstName}’s card` : `Remembering ${firstName}`;
  const note = isFestive
    ? `It’s a surprise until ${formatBirthday(card)}.`
    : `Share a memory for ${formatBirthday(card)}.`;
  return {
    title: heading,
    head: html`${STYLESHEET}
      <script type="module" src="/assets/dist/guest.js"></script>`,
    body: html`${renderHero({ icon: isFestive ? 'gift' : 'heart', tone: getTone(card), heading, notes: [note, 'No account needed.'] })}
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
  const reader = card.kind === 'birthday' ? card.firstName : 'The family';
  const notes = ['It’s on the card.', `${reader} will see it on ${formatBirthday(card)}.`];
  return {
    title: 'Thank you',
    head: STYLESHEET,
    body: html`${renderHero({ icon: 'check', tone: getTone(card), heading: 'Thank you!', notes })}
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
  const icon = code === 'DEVICE_LIMIT_REACHED' ? 'check' : 'mail';
  const body = renderHero({ icon, tone: 'neutral', heading, notes: [describeGuestError(code)] });
  return { title: heading, head: STYLESHEET, body };
}
