import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildGiftBody, GiftForm } from '../../components/wishLists/GiftForm';
import { useShortNames } from '../../hooks/people/useShortNames';
import { useSaveGiftIdea } from '../../hooks/wishLists/useGiftIdeas';
import type { ScreenProps } from '../../navigation/routes';

export function GiftIdeaFormScreen({ route }: ScreenProps<'GiftIdeaForm'>): ReactNode {
  const { t } = useTranslation();
  const { personId, idea } = route.params;
  const name = useShortNames()(personId);
  const saveIdea = useSaveGiftIdea(idea?.id, { ...buildGiftBody(idea), personId });
  return (
    <GiftForm
      title={t('wishLists.giftIdea')}
      submitLabel={t(idea ? 'common.save' : 'wishLists.shareIdea')}
      notice={t('wishLists.ideaNotice', { name })}
      gift={idea}
      onSave={(gift) => saveIdea({ ...gift, personId })}
    />
  );
}
