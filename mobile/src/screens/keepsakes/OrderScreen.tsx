import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { OrderStatusTag } from '../../components/keepsakes/OrderStatusTag';
import { OrderTimeline } from '../../components/keepsakes/OrderTimeline';
import { PriceLines } from '../../components/keepsakes/PriceLines';
import { ProductSample } from '../../components/keepsakes/ProductSample';
import {
  Button,
  Card,
  ErrorNotice,
  ListGroup,
  ListRow,
  ListSkeleton,
  Notice,
  QueryView,
  Row,
  Screen,
  SkeletonBlock,
  Text,
} from '../../components/ui';
import { useCancelOrder, useOrder, useSharePrintFile, useStartCheckout } from '../../hooks/keepsakes/useKeepsakes';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { ScreenProps } from '../../navigation/routes';
import { formatCents } from '../../shared/money.generated';
import { radii, spacing } from '../../theme';
import { formatDate, formatTime } from '../../utils/dates';

interface OrderProps {
  order: Schemas['KeepsakeOrder'];
}

const COVER_WIDTH = 170;
const SKELETON_COVER_HEIGHT = 220;

function PaymentBar({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const checkout = useStartCheckout();
  const openCheckout = (): void =>
    checkout.mutate({ path: { orderId: order.id } }, { onSuccess: ({ checkoutUrl }) => openUrl(checkoutUrl) });
  return (
    <>
      <ErrorNotice error={checkout.error} />
      {checkout.isSuccess && <Notice icon="external-link" message={t('keepsakes.awaitingPayment')} />}
      <Button
        label={t('keepsakes.pay', { price: formatCents(order.totalCents) })}
        icon="credit-card"
        isLoading={checkout.isPending}
        onPress={openCheckout}
      />
    </>
  );
}

function CancelButton({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const runConfirmed = useConfirmedAction();
  const cancellation = useCancelOrder();

  async function cancelOrder(): Promise<void> {
    const question = {
      title: t('keepsakes.cancelTitle'),
      message: t('keepsakes.cancelMessage'),
      confirmLabel: t('keepsakes.cancel'),
      cancelLabel: t('keepsakes.keep'),
    };
    await runConfirmed(question, () => cancellation.mutateAsync({ path: { orderId: order.id } }));
  }

  return (
    <Button
      label={t('keepsakes.cancel')}
      variant="dangerText"
      isLoading={cancellation.isPending}
      onPress={cancelOrder}
    />
  );
}

function OrderDetails({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const sharing = useSharePrintFile();
  const { product, title, cover, status, reference, paidAt, hasPrintFile } = order;
  const { name, street, unit, city, region, postalCode, country } = order.address;
  const payBefore = new Date(order.payBefore);
  return (
    <>
      <Card background="celebrationTint" style={{ alignItems: 'center', paddingVertical: spacing.xxl }}>
        <ProductSample product={product} title={title} photo={cover} width={COVER_WIDTH} />
      </Card>
      <Card>
        <Row wrap justify="space-between">
          <Text variant="title">{t(`keepsakes.products.${product}.name`)}</Text>
          <OrderStatusTag status={status} />
        </Row>
        <PriceLines price={order} />
        <Text variant="caption" color="textMuted">
          {t(paidAt ? 'keepsakes.receiptReference' : 'keepsakes.reference', { reference })}
        </Text>
      </Card>
      {status === 'unpaid' && (
        <Notice
          icon="clock"
          message={t('keepsakes.payBefore', { date: formatDate(payBefore), time: formatTime(payBefore) })}
        />
      )}
      <OrderTimeline order={order} />
      <ListGroup>
        <ListRow
          title={t('keepsakes.shipTo', { name })}
          subtitle={[street, unit, city, region, postalCode, country].filter(Boolean).join(', ')}
          icon="map-pin"
        />
        {hasPrintFile && (
          <ListRow
            title={t('keepsakes.printFile')}
            subtitle={t(sharing.isPending ? 'keepsakes.downloading' : 'keepsakes.printFileHint')}
            icon="file-text"
            onPress={() => sharing.mutate(order, { onError: showError })}
          />
        )}
      </ListGroup>
      {status === 'unpaid' && <CancelButton order={order} />}
      {status === 'cancelled' && (
        <Button
          label={t('keepsakes.openShop')}
          variant="secondary"
          onPress={() => navigation.navigate('Shop', undefined, { pop: true })}
        />
      )}
    </>
  );
}

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactNode {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  return (
    <Screen
      title={t('keepsakes.orderTitle')}
      onRefresh={query.refetch}
      footer={query.data?.status === 'unpaid' && <PaymentBar order={query.data} />}
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonBlock height={SKELETON_COVER_HEIGHT} radius={radii.card} />
            <ListSkeleton />
          </>
        }
      >
        {(order) => <OrderDetails order={order} />}
      </QueryView>
    </Screen>
  );
}
