import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { IconName } from '../../theme/icons';
import { formatDate } from '../../utils/dates';
import { Button, Card, InlineIcon, ListGroup, ListRow, Sheet, Text } from '../ui';
import { PriceLines } from './PriceLines';

type Order = Schemas['KeepsakeOrder'];

const PENDING_STEPS: Record<Order['status'], ('payment' | 'shipping' | 'delivery')[]> = {
  unpaid: ['payment', 'shipping', 'delivery'],
  paid: ['shipping', 'delivery'],
  shipped: ['delivery'],
  delivered: [],
  cancelled: [],
};

interface ReachedStepProps {
  status: Exclude<Order['status'], 'unpaid'>;
  icon: IconName;
  reachedAt: string;
  detail?: string | null;
  action?: ReactNode;
}

function ReachedStep({ status, icon, reachedAt, detail, action }: ReachedStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t(`keepsakes.statuses.${status}`)}
      subtitle={[formatDate(new Date(reachedAt)), detail].filter(Boolean).join(' · ')}
      leading={<InlineIcon name={icon} size={24} color={status === 'cancelled' ? 'textMuted' : 'success'} />}
      action={action}
    />
  );
}

function PendingStep({ title }: { title: string }): ReactNode {
  return (
    <ListRow
      title={title}
      titleContent={
        <Text variant="label" color="textMuted">
          {title}
        </Text>
      }
      leading={<InlineIcon name="circle" size={24} color="connector" />}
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
  const { paidAt, shippedAt, deliveredAt, cancelledAt, trackingUrl } = order;
  const linkStyle = { variant: 'text', size: 'small' } as const;

  return (
    <>
      <ListGroup>
        {paidAt && (
          <ReachedStep
            status="paid"
            icon="check-circle"
            reachedAt={paidAt}
            action={<Button label={t('keepsakes.receipt')} {...linkStyle} onPress={() => setIsReceiptOpen(true)} />}
          />
        )}
        {shippedAt && (
          <ReachedStep
            status="shipped"
            icon="truck"
            reachedAt={shippedAt}
            detail={order.trackingNumber}
            action={
              trackingUrl && <Button label={t('keepsakes.track')} {...linkStyle} onPress={() => openUrl(trackingUrl)} />
            }
          />
        )}
        {deliveredAt && <ReachedStep status="delivered" icon="home" reachedAt={deliveredAt} />}
        {cancelledAt && (
          <ReachedStep
            status="cancelled"
            icon="x-circle"
            reachedAt={cancelledAt}
            detail={paidAt && t('keepsakes.refunded')}
          />
        )}
        {PENDING_STEPS[order.status].map((step) => (
          <PendingStep key={step} title={t(`keepsakes.pendingSteps.${step}`)} />
        ))}
      </ListGroup>
      <Sheet title={t('keepsakes.receipt')} isOpen={isReceiptOpen} onClose={() => setIsReceiptOpen(false)}>
        {paidAt && <Receipt order={order} paidAt={paidAt} />}
      </Sheet>
    </>
  );
}
