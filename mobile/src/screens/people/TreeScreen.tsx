import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/families/TabHeader';
import { Screen } from '../../components/ui';

export function TreeScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.Tree')} />}>{null}</Screen>;
}
