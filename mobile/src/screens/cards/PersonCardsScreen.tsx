import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardCover } from '../../components/cards/CardCover';
import { EmptyState, PagedList, PortraitSkeleton, Screen } from '../../components/ui';
import { usePersonCards, useRecipient } from '../../hooks/cards/useCards';
import { useAccount } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { parsePartialDate } from '../../utils/dates';

function EmptyCardList({ personId }: { personId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountId = useAccount().id;
  const { recipient } = useRecipient(personId);
  const hasBirthday = Boolean(recipient?.birthDate && parsePartialDate(recipient.birthDate).day);
  const canEdit = recipient?.userId === accountId || recipient?.guardianIds.includes(accountId);
  const lacksDeathYear = recipient?.isDeceased && !(recipient.deathDate && parsePartialDate(recipient.deathDate).year);
  const missingDate = hasBirthday ? lacksDeathYear && 'deathYear' : 'birthday';
  const openEditor = (): void => navigation.navigate('EditPerson', { personId });
  return (
    <EmptyState
      icon="gift"
      backIcon="mail"
      title={t('cards.emptyTitle')}
      message={t(missingDate ? `cards.missingDates.${missingDate}.message` : 'cards.emptyMessage')}
      action={
        missingDate && canEdit
          ? { label: t(`cards.missingDates.${missingDate}.action`), onPress: openEditor }
          : undefined
      }
    />
  );
}

export function PersonCardsScreen({ route }: ScreenProps<'PersonCards'>): ReactNode {
  const { personId } = route.params;
  const { t } = useTranslation();
  const { name, recipient } = useRecipient(personId);
  const cards = usePersonCards(personId);
  const title = recipient?.relation === 'self' ? t('cards.ownCards') : t('cards.personCards', { name });
  return (
    <Screen title={recipient ? title : t('cards.birthdayCards')} layout="fixed">
      <PagedList
        query={cards}
        items={cards.data}
        skeleton={<PortraitSkeleton>{null}</PortraitSkeleton>}
        renderItem={({ item }) => <CardCover card={item} />}
        empty={<EmptyCardList personId={personId} />}
      />
    </Screen>
  );
}
