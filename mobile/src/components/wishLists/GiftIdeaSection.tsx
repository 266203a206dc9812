import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useShortNames } from '../../hooks/people/useShortNames';
import { useReportAction } from '../../hooks/reports/useReportAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useMembership } from '../../hooks/useSession';
import { useDeleteGiftIdea, useGiftIdeas } from '../../hooks/wishLists/useGiftIdeas';
import { useGivenAction } from '../../hooks/wishLists/useGivenAction';
import { Avatar } from '../people/Avatar';
import { Button, ListGroup, ListSkeleton, QueryView, SectionHeading, Tag } from '../ui';
import { ClaimButton } from './ClaimButton';
import { GIFT_PICTURE_SIZE, GiftRow } from './GiftRow';

function GiftIdeaRow({ idea }: { idea: Schemas['GiftIdea'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me, findPerson } = useDirectory();
  const formatNames = useShortNames();
  const deleteIdea = useDeleteGiftIdea();
  const runConfirmed = useConfirmedAction();
  const reportAction = useReportAction('giftIdea', idea.id);
  const givenAction = useGivenAction(idea, idea.isGiven);
  const isAuthor = idea.authorPersonId === me?.id;
  const question = { title: t('wishLists.removeIdeaTitle'), message: idea.title, confirmLabel: t('common.remove') };
  return (
    <GiftRow
      gift={idea}
      caption={isAuthor ? t('wishLists.ownIdea') : t('wishLists.ideaOf', { name: formatNames(idea.authorPersonId) })}
      leading={<Avatar person={findPerson(idea.authorPersonId)} size={GIFT_PICTURE_SIZE} />}
      action={
        idea.isGiven ? (
          <Tag tone="celebration" icon="check" label={t('wishLists.given')} />
        ) : (
          <ClaimButton type="giftIdea" gift={idea} claim={idea.claim} />
        )
      }
      menuActions={[
        idea.claim === 'mine' && givenAction,
        isAuthor && {
          label: t('common.edit'),
          icon: 'edit-2',
          onPress: () => navigation.navigate('GiftIdeaForm', { personId: idea.personId, idea }),
        },
        !isAuthor && reportAction,
        (isAuthor || me?.isAdmin === true) && {
          label: t('common.remove'),
          icon: 'trash-2',
          tone: 'danger',
          onPress: () => void runConfirmed(question, () => deleteIdea(idea)),
        },
      ]}
    />
  );
}

/** Lists the gift ideas for `personId`. Returns null if that person is the user. */
export function GiftIdeaSection({ personId }: { personId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const name = useShortNames()(personId);
  const query = useGiftIdeas(personId);

  if (personId === membership.personId) return null;
  return (
    <>
      <SectionHeading title={t('wishLists.ideasHeading', { name })} />
      <QueryView isCompact query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {({ items }) =>
          items.length > 0 && (
            <ListGroup>
              {items.map((idea) => (
                <GiftIdeaRow key={idea.id} idea={idea} />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
      <Button
        label={t('wishLists.suggestGift')}
        icon="plus"
        variant="outline"
        onPress={() => navigation.navigate('GiftIdeaForm', { personId })}
      />
    </>
  );
}
