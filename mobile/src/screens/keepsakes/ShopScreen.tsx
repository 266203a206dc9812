import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductTile } from '../../components/keepsakes/ProductTile';
import { GridSkeleton, ListGroup, ListRow, Notice, QueryView, Row, Screen, Text } from '../../components/ui';
import { useShop } from '../../hooks/keepsakes/useKeepsakes';
import { useAccount } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

export function ShopScreen({ navigation }: ScreenProps<'Shop'>): ReactNode {
  const { t } = useTranslation();
  const { isPremium } = useAccount();
  const shop = useShop();

  return (
    <Screen title={t('keepsakes.shop')} onRefresh={shop.refetch}>
      <ListGroup>
        <ListRow
          title={t('keepsakes.orders')}
          subtitle={t('keepsakes.ordersHint')}
          icon="package"
          onPress={() => navigation.navigate('Orders')}
        />
      </ListGroup>
      <QueryView query={shop} skeleton={<GridSkeleton columnCount={2} tileHeight={270} />}>
        {({ isOrderingAvailable, products }) => (
          <>
            {!isOrderingAvailable && <Notice message={t('keepsakes.errors.ORDERING_UNAVAILABLE')} />}
            <Row wrap gap="md" align="stretch">
              {products.map((offer) => (
                <ProductTile key={offer.product} offer={offer} />
              ))}
            </Row>
            <Text variant="caption" color="textMuted" align="center">
              {t(isPremium ? 'keepsakes.pricesWithDiscount' : 'keepsakes.prices')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
