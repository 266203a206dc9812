import type { PersonRow } from '../../../db/repositories/people.js';
import { getFirstName } from '../formatting.js';
import { matchesAny } from '../language/words.js';
import { createUnknownPersonError, getAsker, resolvePerson } from '../people.js';
import type { Intent, Question } from '../question.js';

const ASKS_TO_WRITE = [
  /\b(write|draft|compose|word|wording|pen|message|note|greeting|greetings|toast|poem|letter|text|words)\b/,
  /\b(what|how|something) (\w+ ){0,3}(say|put|wish|thank)\b/,
  /\bhelp (me )?(to )?(say|thank|wish)\b/,
  /^(please )?(thank|wish|say)\b/,
  /\bbirthday wish(es)? (for|to)\b/,
  /\b(a|to|you) thank\b/,
  /\b(help|ideas?|something) (\w+ ){0,5}card\b/,
];
const ASKS_WHAT_WAS_WRITTEN = /\b(did|has|have|wrote|written|anyone|who)\b/;

const BIRTHDAY_DRAFTS = [
  (name: string) =>
    `Happy birthday${name}! I hope your day is full of the people and things you love best. We’re so lucky to have you.`,
  (name: string) =>
    `Happy birthday${name}! Thank you for all the ways you make this family better. Here’s to a wonderful year ahead.`,
  (name: string) =>
    `Wishing you the happiest of birthdays${name}. I’m thinking of you today, and I can’t wait to celebrate together.`,
];

/** "the lovely scarf" from "thank Helen for the lovely scarf", unless what follows "for" is the person. */
function extractReason({ text, template }: Question): string | undefined {
  if (!/\bfor (?!PERSON|KIN|me\b|him\b|her\b|them\b)(?!.*\bfor (PERSON|KIN))/.test(template)) return undefined;
  return /^.*\bfor\s+(.{1,120}?)(,?\s+(please|thanks))?[\s.?!]*$/is
    .exec(text)?.[1]
    ?.replace(/\b(his|her|their)\b/gi, 'your')
    .replace(/\b(he|she|they)\b/gi, 'you');
}

function findRecipient(question: Question, isThanks: boolean): PersonRow | undefined {
  const [mention] = question.mentions;
  if (mention) return resolvePerson(question, mention);
  const namesUnknownPerson = question.otherWords.some((word) =>
    new RegExp(`\\b(${isThanks ? 'to|thank' : 'to|for'}) ${word}\\b`).test(question.template),
  );
  if (namesUnknownPerson && !/\bto (write|say|put|send)\b/.test(question.template)) throw createUnknownPersonError();
  return undefined;
}

export const draftMessage: Intent = (question) => {
  const { template, context } = question;
  // In "a birthday message for Tom, thanks", the last word is a courtesy and not the request.
  const withoutSignOff = template.replace(/(?<!\b(a|say|write|draft)) (thanks|thank you)( wren)?$/, '');
  const isThanks = /\b(thank|thanks|thanking|grateful|gratitude)\b/.test(withoutSignOff);
  const isRequest =
    matchesAny(ASKS_TO_WRITE, withoutSignOff) && !ASKS_WHAT_WAS_WRITTEN.test(template.split(/\bfor\b/)[0]!);
  if (!isRequest || !(isThanks || /\b(birthday|card)\b/.test(template)) || /\bdoes (PERSON|KIN)\b/.test(template))
    return undefined;

  const recipient = findRecipient(question, isThanks);
  const name = recipient && getFirstName(recipient.name);
  const signature = `With love, ${getFirstName(getAsker(question).name)}`;
  const birthdayDraft = recipient?.isDeceased
    ? `Thinking of ${name} on this birthday, and of all the good days we shared. Loved and missed, always.`
    : BIRTHDAY_DRAFTS[context.clock.now().getUTCMinutes() % BIRTHDAY_DRAFTS.length]!(name ? `, ${name}` : '');
  const thanksDraft = `${name ? `Dear ${name}, thank` : 'Thank'} you so much for ${extractReason(question) ?? 'your kindness'}. It was so thoughtful of you, and it meant a great deal to me.`;
  return {
    text: `Here’s a draft to make your own:\n\n“${isThanks ? thanksDraft : birthdayDraft} ${signature}”`,
    personId: recipient?.id,
  };
};
