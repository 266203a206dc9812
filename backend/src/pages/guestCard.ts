import { clsx } from 'clsx';
import { formatCalendarDate } from '../i18n/formats.js';
import type { Translator } from '../i18n/index.js';
import { LIMITS } from '../limits.js';
import type { GuestCard } from '../services/cards/guests.js';
import { renderEmblem, type EmblemName } from './emblem.js';
import { describeGuestError, serializeScriptTexts } from './guestTexts.js';
import { html, type Html } from './html.js';
import type { PageContent } from './layout.js';

/** The field values and error of a refused form POST, for rendering the form again. */
export interface GuestFormState {
  entryId: string;
  guestName?: string;
  text?: string;
  errorCode?: string;
}

const STYLESHEET = html`<link rel="stylesheet" href="/assets/guest.css" />`;

interface Hero {
  icon: EmblemName;
  tone: 'festive' | 'memorial' | 'neutral';
  heading: string;
  /** Each is rendered as a `<p>`. */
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

function getCardValues(t: Translator, { firstName, birthday }: GuestCard): { name: string; date: string } {
  return { name: firstName, date: formatCalendarDate(t, birthday, 'weekdayDayAndMonth') };
}

function renderRemoveButton(t: Translator, kind: 'photo' | 'voice' | 'video'): Html {
  return html`<button id="${kind}-remove" class="button outline" type="button" hidden>
    ${t(`guestCard.${kind}.remove`)}
  </button>`;
}

/** The fields are `hidden` until the script runs, so without it the form submits a text entry. */
function renderMediaFields(t: Translator): Html {
  return html`<fieldset id="kinds" class="kinds" hidden>
      <legend class="visually-hidden">${t('guestCard.kindsLabel')}</legend>
      ${Object.entries(t('guestCard.kinds', { returnObjects: true })).map(
        ([kind, label]) =>
          html`<label>
            <input class="visually-hidden" type="radio" name="kind" value="${kind}" ${kind === 'text' && 'checked'} />
            <span class="chip">${label}</span>
          </label>`,
      )}
    </fieldset>
    <div id="photo-panel" class="panel" hidden>
      <img id="photo-preview" class="preview" alt="${t('guestCard.photo.preview')}" hidden />
      ${renderEmblem('image')}
      <p id="photo-name" class="muted">${t('guestCard.photo.hint')}</p>
      <label>
        <input id="photo-file" class="visually-hidden" type="file" accept="image/*" />
        <span class="button secondary">${t('guestCard.photo.choose')}</span>
      </label>
      ${renderRemoveButton(t, 'photo')}
    </div>
    <div id="voice-panel" class="panel" hidden>
      <audio id="voice-preview" class="preview" controls hidden></audio>
      ${renderEmblem('microphone')}
      <p id="voice-time" class="muted">${t('guestCard.voice.hint', { minutes: LIMITS.cardVoiceSeconds / 60 })}</p>
      <meter id="voice-level" aria-label="${t('guestCard.voice.level')}" hidden></meter>
      <button id="record" class="button secondary" type="button">${t('guestCard.script.startRecording')}</button>
      ${renderRemoveButton(t, 'voice')}
    </div>
    <div id="video-panel" class="panel" hidden>
      <video id="video-preview" class="preview" controls playsinline hidden></video>
      ${renderEmblem('video')}
      <p id="video-name" class="muted">${t('guestCard.video.hint', { seconds: LIMITS.cardVideoSeconds })}</p>
      <label>
        <input id="video-capture" class="visually-hidden" type="file" accept="video/*" capture="user" />
        <span class="button secondary">${t('guestCard.video.record')}</span>
      </label>
      <label>
        <input id="video-file" class="visually-hidden" type="file" accept="video/*" />
        <span class="button outline">${t('guestCard.video.choose')}</span>
      </label>
      ${renderRemoveButton(t, 'video')}
    </div>`;
}

export function renderSigningPage(
  t: Translator,
  card: GuestCard,
  { entryId, guestName = card.guestName, text, errorCode }: GuestFormState,
): PageContent {
  const values = getCardValues(t, card);
  const icon = card.kind === 'birthday' ? 'gift' : 'heart';
  const heading = t(`guestCard.${card.kind}.heading`, values);
  const notes = [t(`guestCard.${card.kind}.note`, values), t('guestCard.noAccount')];
  return {
    title: heading,
    head: html`${STYLESHEET}
      <script type="module" src="/assets/dist/guest.js"></script>`,
    body: html`${renderHero({ icon, tone: getTone(card), heading, notes })}
      <form id="entry" class="card" method="post" data-texts="${serializeScriptTexts(t)}">
        <input type="hidden" name="entryId" value="${entryId}" />
        <label class="label" for="guest-name">${t('guestCard.nameLabel')}</label>
        <input id="guest-name" class="input" name="guestName" autocomplete="name" required value="${guestName}" />
        ${renderMediaFields(t)}
        <label id="text-label" class="label" for="text">${t('guestCard.script.messageLabel')}</label>
        <textarea id="text" class="input handwriting" name="text" rows="5" required>${text}</textarea>
        <p id="error" class="error" role="alert">${errorCode && describeGuestError(t, errorCode)}</p>
        <progress id="progress" aria-label="${t('guestCard.progress')}" hidden></progress>
        <button id="submit" class="button">${t('guestCard.script.submit')}</button>
      </form>
      <p class="muted centered">${t('guestCard.audience', values)}</p>`,
  };
}

export function renderThanksPage(t: Translator, card: GuestCard, signingPath: string): PageContent {
  const notes = [t('guestCard.thanks.note'), t(`guestCard.${card.kind}.delivery`, getCardValues(t, card))];
  return {
    title: t('guestCard.thanks.title'),
    head: STYLESHEET,
    body: html`${renderHero({ icon: 'check', tone: getTone(card), heading: t('guestCard.thanks.heading'), notes })}
    ${card.remainingEntryCount > 0 && html`<a class="button secondary" href="${signingPath}">${t('guestCard.thanks.addMore')}</a>`}`,
  };
}

export function renderRefusalPage(t: Translator, code: string, opensOn?: string): PageContent {
  const headings: Record<string, string> = t('guestCard.refusalHeadings', { returnObjects: true });
  const heading = headings[code] ?? t('guestCard.refusalHeadings.UNEXPECTED');
  const icon = code === 'DEVICE_LIMIT_REACHED' ? 'check' : 'mail';
  const notes = [describeGuestError(t, code)];
  if (opensOn) notes.push(t('guestCard.opensOn', { date: formatCalendarDate(t, opensOn, 'weekdayDayAndMonth') }));
  const body = renderHero({ icon, tone: 'neutral', heading, notes });
  return { title: heading, head: STYLESHEET, body };
}
