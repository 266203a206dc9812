import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { useKeepsakePreview, usePhotoBookDraft, useShop } from '../../hooks/keepsakes/useKeepsakes';
import type { ApiQuery } from '../../hooks/useApiQuery';
import { formatCents } from '../../shared/money.generated';
import { PrintedPagesScreen, PrintedPagesSkeleton } from '../printedPages/PrintedPagesScreen';
import { Button, Notice, QueryView, Screen } from '../ui';

const SHOWN_CHARACTER_COUNT = 8;

/** Removes the photos that the preview reports as gone from the saved selection, where they cannot be unticked. */
function usePhotoBookRepair(content: Schemas['KeepsakeContent'], query: ApiQuery<'previewKeepsake'>): void {
  const draft = usePhotoBookDraft();
  const isEveryPhotoGone = content.source === 'photos' && getErrorCode(query.error) === 'NOT_FOUND';
  const goneIds = isEveryPhotoGone ? content.mediaIds : query.data?.unavailablePhotoIds;
  const removePhotos = useEffectEvent((ids: string[]) =>
    draft.update({ mediaIds: draft.value.mediaIds.filter((id) => !ids.includes(id)) }),
  );

  useEffect(() => {
    if (goneIds?.length) removePhotos(goneIds);
  }, [goneIds]);
}

export function KeepsakePreview({ content }: { content: Schemas['KeepsakeContent'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useKeepsakePreview(content);
  const isOrderingAvailable = useShop().data?.isOrderingAvailable ?? true;
  usePhotoBookRepair(content, query);

  if (!query.data || query.error) {
    return (
      <Screen title={t('keepsakes.preview')}>
        <QueryView query={{ ...query, data: undefined }} skeleton={<PrintedPagesSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  const { pages, printedPageCount, totalCents, unavailablePhotoIds, lowResolutionPhotoIds, unprintableCharacters } =
    query.data;
  const warnings = [
    unavailablePhotoIds.length > 0 && t('keepsakes.unavailablePhotos', { count: unavailablePhotoIds.length }),
    lowResolutionPhotoIds.length > 0 && t('keepsakes.lowResolution', { count: lowResolutionPhotoIds.length }),
    unprintableCharacters.length > 0 &&
      t('keepsakes.unprintable', { characters: unprintableCharacters.slice(0, SHOWN_CHARACTER_COUNT).join(' ') }),
  ].filter(Boolean);
  return (
    <PrintedPagesScreen
      title={t('keepsakes.preview')}
      pages={pages}
      lowResolutionPhotoIds={lowResolutionPhotoIds}
      notice={
        <>
          {warnings.length > 0 && <Notice tone="celebration" icon="alert-triangle" message={warnings.join(' ')} />}
          {printedPageCount !== pages.length && (
            <Notice icon="book-open" message={t('keepsakes.printedPageCount', { count: printedPageCount })} />
          )}
        </>
      }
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
