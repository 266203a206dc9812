import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { HeaderMenu } from '../../components/shared/HeaderMenu';
import { Button, EmptyState, ListGroup, ListSkeleton, QueryView, Screen } from '../../components/ui';
import { GiftIdeaSection } from '../../components/wishLists/GiftIdeaSection';
import { RecipientCard, RecipientCardSkeleton } from '../../components/wishLists/RecipientCard';
import { WishItemRow } from '../../components/wishLists/WishItemRow';
import { PendingTag } from '../../components/writes/PendingTag';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useShortNames } from '../../hooks/people/useShortNames';
import { useReportAction } from '../../hooks/reports/useReportAction';
import { useOccasion } from '../../hooks/wishLists/useOccasion';
import { useDeleteWishList, useRefreshWishLists, useWishList } from '../../hooks/wishLists/useWishLists';
import type { ScreenProps } from '../../navigation/routes';

type WishList = Schemas['WishList'];

function WishListHeader({ list }: { list: WishList }): ReactNode {
  const { t } = useTranslation();
  const name = useShortNames()(list.personId);
  const occasion = useOccasion()(list);
  return (
    <RecipientCard
      personId={list.personId}
      title={list.title}
      subtitle={occasion || t(list.role === 'owner' ? 'wishLists.ownList' : 'wishLists.listOf', { name })}
      notice={t(`wishLists.secrecy.${list.role}`, { name })}
    />
  );
}

function WishListHeaderActions({ list }: { list: WishList }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteList = useDeleteWishList();
  const reportAction = useReportAction('wishList', list.id);
  const isAdmin = useDirectory().me?.isAdmin === true;
  const canEdit = list.role !== 'relative';
  return (
    <HeaderMenu
      title={list.title}
      onEdit={canEdit && (() => navigation.navigate('WishListForm', { personId: list.personId, list }))}
      actions={[!canEdit && reportAction]}
      deletion={
        (canEdit || isAdmin) && {
          label: t('wishLists.deleteList'),
          message: t('wishLists.deleteListMessage'),
          run: () => deleteList(list),
        }
      }
    />
  );
}

export function WishListScreen({ navigation, route }: ScreenProps<'WishList'>): ReactNode {
  const { t } = useTranslation();
  const { wishListId } = route.params;
  const query = useWishList(wishListId);
  const canEdit = query.data !== undefined && query.data.role !== 'relative';

  return (
    <Screen
      title={t('wishLists.listTitle')}
      headerRight={query.data && <WishListHeaderActions list={query.data} />}
      footer={
        canEdit && (
          <Button
            label={t('wishLists.addWish')}
            icon="plus"
            onPress={() => navigation.navigate('WishItemForm', { wishListId })}
          />
        )
      }
      onRefresh={useRefreshWishLists()}
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <RecipientCardSkeleton />
            <ListSkeleton rowCount={3} />
          </>
        }
      >
        {(list) => (
          <>
            <WishListHeader list={list} />
            <PendingTag resourceId={list.id} />
            {list.items.length === 0 ? (
              <EmptyState
                icon="star"
                backIcon="gift"
                title={t('wishLists.noWishesTitle')}
                message={t(canEdit ? 'wishLists.noOwnWishesMessage' : 'wishLists.noWishesMessage')}
              />
            ) : (
              <ListGroup>
                {list.items.map((item) => (
                  <WishItemRow key={item.id} list={list} item={item} />
                ))}
              </ListGroup>
            )}
            <GiftIdeaSection personId={list.personId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
