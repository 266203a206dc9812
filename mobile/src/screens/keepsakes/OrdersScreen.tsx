import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { OrderStatusTag } from '../../components/keepsakes/OrderStatusTag';
import { PRODUCT_APPEARANCES, THUMBNAIL_STYLE } from '../../components/keepsakes/products';
import { MediaImage } from '../../components/media/MediaImage';
import {
  CardListSkeleton,
  EmptyState,
  ListGroup,
  ListRow,
  PagedList,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components/ui';
import { useOrders } from '../../hooks/keepsakes/useKeepsakes';
import type { ScreenProps } from '../../navigation/routes';
import { formatCents } from '../../shared/money.generated';
import { formatDate } from '../../utils/dates';

function OrderRow({ order, onPress }: { order: Schemas['KeepsakeOrder']; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { product, title, status, cover, totalCents, createdAt } = order;
  const details = [t(`keepsakes.products.${product}.name`), formatCents(totalCents), formatDate(new Date(createdAt))];
  return (
    <ListGroup>
      <ListRow
        {...PRODUCT_APPEARANCES[product]}
        title={`${title}, ${t(`keepsakes.statuses.${status}`)}`}
        titleContent={
          <Stack gap="xs">
            <Row>
              <OrderStatusTag status={status} />
            </Row>
            <Text variant="rowTitle">{title}</Text>
          </Stack>
        }
        subtitle={details.join(' · ')}
        leading={cover && <MediaImage media={cover} style={THUMBNAIL_STYLE} />}
        onPress={onPress}
      />
    </ListGroup>
  );
}

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>): ReactNode {
  const { t } = useTranslation();
  const orders = useOrders();
  return (
    <Screen title={t('keepsakes.orders')} layout="fixed">
      <PagedList
        query={orders}
        skeleton={<CardListSkeleton />}
        items={orders.data}
        renderItem={({ item }) => (
          <OrderRow order={item} onPress={() => navigation.navigate('Order', { orderId: item.id })} />
        )}
        empty={
          <EmptyState
            icon="package"
            backIcon="book"
            title={t('keepsakes.noOrdersTitle')}
            message={t('keepsakes.noOrdersMessage')}
            action={{
              label: t('keepsakes.openShop'),
              onPress: () => navigation.navigate('Shop', undefined, { pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
