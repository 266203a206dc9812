import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { ColorName } from '../../theme';
import { formatDate } from '../../utils/dates';
import { Button, Card, Icon, ListGroup, ListRow, Sheet, Text, type IconName } from '../ui';
import { PriceLines } from './PriceLines';

type Order = Schemas['KeepsakeOrder'];

interface StepProps {
  title: string;
  icon: IconName;
  color?: ColorName;
  /** Null for a step that is still to come. */
  reachedAt: string | null;
  detail?: string | null;
  action?: ReactNode;
}

function Step({ title, icon, color = 'success', reachedAt, detail, action }: StepProps): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={[reachedAt && formatDate(new Date(reachedAt)), detail].filter(Boolean).join(' · ')}
      leading={<Icon name={reachedAt ? icon : 'clock'} size={24} color={reachedAt ? color : 'connector'} />}
      action={action}
    />
  );
}

function Receipt({ order, paidAt }: { order: Order; paidAt: string }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { product, title, reference, receiptUrl } = order;
  return (
    <>
      <Card>
        <Text variant="title">
          {t('keepsakes.receiptItem', { product: t(`keepsakes.products.${product}.name`), title })}
        </Text>
        <Text color="textMuted">
          {t('keepsakes.receiptDetails', { reference, date: formatDate(new Date(paidAt)) })}
        </Text>
        <PriceLines price={order} />
      </Card>
      {receiptUrl && (
        <Button
          label={t('keepsakes.cardReceipt')}
          icon="external-link"
          variant="secondary"
          onPress={() => openUrl(receiptUrl)}
        />
      )}
    </>
  );
}

export function OrderTimeline({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const [isReceiptOpen, setIsReceiptOpen] = useState(false);
  const { paidAt, cancelledAt, trackingUrl } = order;
  const linkStyle = { variant: 'text', size: 'small' } as const;

  return (
    <>
      <ListGroup>
        {(paidAt || !cancelledAt) && (
          <Step
            title={t(paidAt ? 'keepsakes.statuses.paid' : 'keepsakes.payment')}
            icon="check-circle"
            reachedAt={paidAt}
            action={
              paidAt && <Button label={t('keepsakes.receipt')} {...linkStyle} onPress={() => setIsReceiptOpen(true)} />
            }
          />
        )}
        {!cancelledAt && (
          <Step
            title={t('keepsakes.statuses.shipped')}
            icon="truck"
            reachedAt={order.shippedAt}
            detail={order.trackingNumber}
            action={
              trackingUrl && <Button label={t('keepsakes.track')} {...linkStyle} onPress={() => openUrl(trackingUrl)} />
            }
          />
        )}
        {!cancelledAt && <Step title={t('keepsakes.statuses.delivered')} icon="home" reachedAt={order.deliveredAt} />}
        {cancelledAt && (
          <Step
            title={t('keepsakes.statuses.cancelled')}
            icon="x-circle"
            color="textMuted"
            reachedAt={cancelledAt}
            detail={paidAt && t('keepsakes.refunded')}
          />
        )}
      </ListGroup>
      <Sheet title={t('keepsakes.receipt')} isOpen={isReceiptOpen} onClose={() => setIsReceiptOpen(false)}>
        {paidAt && <Receipt order={order} paidAt={paidAt} />}
      </Sheet>
    </>
  );
}
