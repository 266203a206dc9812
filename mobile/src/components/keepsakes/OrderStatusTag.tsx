import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import type { Tone } from '../../theme';
import { Tag } from '../ui';

type Status = Schemas['KeepsakeOrder']['status'];

const STATUS_TONES: Record<Status, Tone> = {
  unpaid: 'celebration',
  paid: 'success',
  shipped: 'primary',
  delivered: 'success',
  cancelled: 'neutral',
};

export function OrderStatusTag({ status }: { status: Status }): ReactNode {
  const { t } = useTranslation();
  return <Tag label={t(`keepsakes.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
