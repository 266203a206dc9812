import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIncludesOwnPerson } from '../../hooks/people/useLivingPeople';
import { useShortNames } from '../../hooks/people/useShortNames';
import { useOccasion } from '../../hooks/wishLists/useOccasion';
import { useWishLists } from '../../hooks/wishLists/useWishLists';
import { EmptyState, ListGroup, ListRow, ListSkeleton, QueryView } from '../ui';
import { PendingRow } from '../writes/PendingRow';

export function PersonWishLists({ personId }: { personId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useShortNames()(personId);
  const formatOccasion = useOccasion();
  const canEdit = useIncludesOwnPerson()([personId]);
  const query = useWishLists(personId);
  const startAction = {
    label: t('wishLists.startList'),
    onPress: () => navigation.navigate('WishListForm', { personId }),
  };

  return (
    <QueryView isCompact query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            isCompact={!canEdit}
            icon="gift"
            title={t('wishLists.noListsTitle')}
            message={canEdit ? t('wishLists.noOwnListsMessage') : t('wishLists.noListsMessage', { name })}
            action={canEdit ? startAction : undefined}
          />
        ) : (
          <ListGroup>
            {items.map((list) => (
              <PendingRow key={list.id} resourceId={list.id}>
                <ListRow
                  icon="gift"
                  tone="celebration"
                  title={list.title}
                  subtitle={[t('wishLists.wishCount', { count: list.itemCount }), formatOccasion(list)]
                    .filter(Boolean)
                    .join(' · ')}
                  onPress={() => navigation.navigate('WishList', { wishListId: list.id })}
                />
              </PendingRow>
            ))}
            {canEdit && (
              <ListRow icon="plus" title={t('wishLists.newList')} trailing={null} onPress={startAction.onPress} />
            )}
          </ListGroup>
        )
      }
    </QueryView>
  );
}
