import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useKeepsakePreview, useShop } from '../../hooks/keepsakes/useKeepsakes';
import { formatCents } from '../../shared/money.generated';
import { PrintedPagesScreen, PrintedPagesSkeleton } from '../printedPages/PrintedPagesScreen';
import { Button, Notice, QueryView, Screen } from '../ui';

const SHOWN_CHARACTER_COUNT = 8;

export function KeepsakePreview({ content }: { content: Schemas['KeepsakeContent'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useKeepsakePreview(content);
  const isOrderingAvailable = useShop().data?.isOrderingAvailable ?? true;

  if (!query.data || query.error) {
    return (
      <Screen title={t('keepsakes.preview')}>
        <QueryView query={{ ...query, data: undefined }} skeleton={<PrintedPagesSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  const { pages, totalCents, lowResolutionPhotoIds, unprintableCharacters } = query.data;
  const warnings = [
    lowResolutionPhotoIds.length > 0 && t('keepsakes.lowResolution', { count: lowResolutionPhotoIds.length }),
    unprintableCharacters.length > 0 &&
      t('keepsakes.unprintable', { characters: unprintableCharacters.slice(0, SHOWN_CHARACTER_COUNT).join(' ') }),
  ].filter(Boolean);
  return (
    <PrintedPagesScreen
      title={t('keepsakes.preview')}
      pages={pages}
      lowResolutionPhotoIds={lowResolutionPhotoIds}
      notice={warnings.length > 0 && <Notice tone="celebration" icon="alert-triangle" message={warnings.join(' ')} />}
      actions={
        isOrderingAvailable ? (
          <Button
            label={t('keepsakes.orderFor', { price: formatCents(totalCents) })}
            onPress={() => navigation.navigate('OrderAddress', { content })}
          />
        ) : (
          <Notice message={t('keepsakes.errors.ORDERING_UNAVAILABLE')} />
        )
      }
    />
  );
}
