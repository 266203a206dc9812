import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFamilyStorage } from '../../hooks/families/useFamilies';
import { Card, ProgressBar, QueryView, Text } from '../ui';

const WARNING_FRACTION = 0.9;

export function StorageCard(): ReactNode {
  const { t } = useTranslation();
  const query = useFamilyStorage();
  return (
    <QueryView isCompact query={query}>
      {({ usedGigabytes, limitGigabytes }) => {
        const fraction = Math.min(usedGigabytes / limitGigabytes, 1);
        const isNearlyFull = fraction >= WARNING_FRACTION;
        const usage = t(usedGigabytes === 0 ? 'families.storage.littleUsed' : 'families.storage.used', {
          usedGigabytes,
          limitGigabytes,
        });
        return (
          <Card>
            <Text>{usage}</Text>
            <ProgressBar fraction={fraction} label={usage} color={isNearlyFull ? 'danger' : 'primary'} />
            <Text variant="caption" color="textMuted">
              {t(isNearlyFull ? 'families.storage.nearlyFull' : 'families.storage.hint')}
            </Text>
          </Card>
        );
      }}
    </QueryView>
  );
}
