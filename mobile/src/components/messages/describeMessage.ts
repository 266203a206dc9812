import type { TFunction } from 'i18next';
import type { Schemas } from '../../api/types';
import type { Directory } from '../../hooks/people/useDirectory';

export function isFromAssistant(message: Schemas['Message']): boolean {
  return message.senderId === 'assistant';
}

export function getSenderName(t: TFunction, directory: Directory, message: Schemas['Message']): string {
  if (isFromAssistant(message)) return t('messages.assistantName');
  if (message.senderPersonId === directory.me?.id) return t('common.you');
  return directory.getShortName(directory.findPerson(message.senderPersonId));
}

/** The text, or else what is attached. */
export function summarizeMessage(t: TFunction, { text, media }: Schemas['Message']): string {
  return text || (media ? t(`messages.mediaKinds.${media.kind}`) : '');
}

/** A conversation that was started offline has only `otherUserId`. */
export function findOtherPerson(
  directory: Directory,
  conversation: Schemas['Conversation'] | undefined,
): Schemas['Person'] | undefined {
  return directory.findPerson(conversation?.otherPersonId) ?? directory.findByUserId(conversation?.otherUserId);
}
