import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../people/useDirectory';

/** Returns the recipients, and a label such as "From Emma, for Lily and Noah". */
export function useCapsuleNames({ ownerPersonId, recipientIds }: Schemas['TimeCapsuleSummary']): {
  description: string;
  recipients: (Schemas['Person'] | undefined)[];
} {
  const { t } = useTranslation();
  const { findPerson, getShortName, me } = useDirectory();
  const getName = (personId: string | null): string =>
    personId === me?.id ? t('timeCapsules.you') : getShortName(findPerson(personId));
  const names = recipientIds.map(getName);
  const last = names.pop() ?? t('common.someone');
  return {
    description: t('timeCapsules.fromAndFor', {
      author: getName(ownerPersonId),
      recipients: names.length === 0 ? last : t('timeCapsules.nameList', { others: names.join(', '), last }),
    }),
    recipients: recipientIds.map(findPerson),
  };
}
