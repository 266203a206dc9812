// Copied from backend/src/shared/assistantMention.ts by `npm run generate:api`. Do not edit.

/**
 * Matches a message that is addressed to Wren: "@Wren …", "Wren, …" or "Wren: …", each after an optional greeting.
 * Without "@" it needs the punctuation, because "Wren is coming too" can be about a relative.
 */
const MENTION_PATTERN =
  /^(\s*(?:(?:hey|hi|hiya|hello|ok|okay|good (?:morning|afternoon|evening))[\s,!]+)?)(@\s?wren(?![\p{L}\p{N}])|wren(?=\s*[,:]))/iu;

/** Splits `text` around the mention of the assistant. Returns undefined if `text` is not addressed to it. */
export function splitAssistantMention(text: string): { before: string; mention: string; after: string } | undefined {
  const [match, before = '', mention = ''] = MENTION_PATTERN.exec(text) ?? [];
  return match === undefined ? undefined : { before, mention, after: text.slice(match.length) };
}

/** Returns the text after the mention, which may be empty, or undefined if `text` has no mention. */
export function extractAssistantQuestion(text: string): string | undefined {
  return splitAssistantMention(text)?.after.replace(/^[\s,:]+/, '');
}
