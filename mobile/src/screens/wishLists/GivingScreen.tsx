import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { EmptyState, ListGroup, Notice, QueryView, Screen, SectionHeading, Tag } from '../../components/ui';
import { ClaimButton } from '../../components/wishLists/ClaimButton';
import { GiftRow } from '../../components/wishLists/GiftRow';
import { useShortNames } from '../../hooks/people/useShortNames';
import { useClaimedGifts } from '../../hooks/wishLists/useClaims';
import { useGivenAction } from '../../hooks/wishLists/useGivenAction';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

function ClaimedGiftRow({ gift }: { gift: Schemas['ClaimedGift'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useShortNames()(gift.personId);
  const givenAction = useGivenAction(gift, gift.isReceived);
  const { wishListId, thanksMessage } = gift;
  return (
    <View>
      <GiftRow
        gift={gift}
        caption={t('wishLists.forPerson', { name })}
        action={
          gift.isReceived ? (
            <Tag tone="celebration" icon="check" label={t(wishListId ? 'wishLists.received' : 'wishLists.given')} />
          ) : (
            <ClaimButton type={wishListId ? 'wishItem' : 'giftIdea'} gift={gift} claim="mine" />
          )
        }
        menuActions={[
          wishListId === null && givenAction,
          wishListId !== null && {
            label: t('wishLists.openList'),
            icon: 'list',
            onPress: () => navigation.navigate('WishList', { wishListId }),
          },
        ]}
      />
      {thanksMessage !== null && (
        <View style={{ padding: spacing.card, paddingTop: 0 }}>
          <Notice
            icon="heart"
            message={t(thanksMessage ? 'wishLists.thanksWithMessage' : 'wishLists.thanksFrom', {
              name,
              message: thanksMessage,
            })}
          />
        </View>
      )}
    </View>
  );
}

export function GivingScreen({ navigation }: ScreenProps<'Giving'>): ReactNode {
  const { t } = useTranslation();
  const query = useClaimedGifts();
  const gifts = query.data?.items ?? [];
  const sections = [
    { title: t('wishLists.toGive'), gifts: gifts.filter((gift) => !gift.isReceived) },
    { title: t('wishLists.given'), gifts: gifts.filter((gift) => gift.isReceived) },
  ].filter((section) => section.gifts.length > 0);

  return (
    <Screen title={t('wishLists.giving')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {() =>
          sections.length === 0 ? (
            <EmptyState
              icon="shopping-bag"
              backIcon="gift"
              title={t('wishLists.noClaimsTitle')}
              message={t('wishLists.noClaimsMessage')}
              action={{
                label: t('wishLists.browse'),
                onPress: () => navigation.navigate('WishLists', undefined, { pop: true }),
              }}
            />
          ) : (
            sections.map((section) => (
              <Fragment key={section.title}>
                <SectionHeading title={section.title} />
                <ListGroup>
                  {section.gifts.map((gift) => (
                    <ClaimedGiftRow key={gift.id} gift={gift} />
                  ))}
                </ListGroup>
              </Fragment>
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
