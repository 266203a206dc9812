import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestBody, Schemas } from '../../api/types';
import { PrintedPagesScreen, PrintedPagesSkeleton } from '../../components/printedPages/PrintedPagesScreen';
import type { PrintedPageItem } from '../../components/printedPages/PrintedPageView';
import { MenuButton } from '../../components/shared/MenuButton';
import { ActionSheet, Button, ButtonRow, Notice, QueryScreen } from '../../components/ui';
import { CoverPicker } from '../../components/yearbooks/CoverPicker';
import type { SheetAction } from '../../hooks/sheetAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useMembership } from '../../hooks/useSession';
import { useShareYearbook, useUpdateYearbook, useYearbook } from '../../hooks/yearbooks/useYearbooks';
import type { ScreenProps } from '../../navigation/routes';

function LoadedYearbook({
  yearbook,
  navigation,
}: ScreenProps<'Yearbook'> & { yearbook: Schemas['Yearbook'] }): ReactNode {
  const { t } = useTranslation();
  const { familyId } = useMembership();
  const { showToast, showError } = useFeedback();
  const update = useUpdateYearbook();
  const sharing = useShareYearbook();
  const [isChoosingCover, setIsChoosingCover] = useState(false);
  const [item, setItem] = useState<PrintedPageItem | null>(null);
  const { year, pages, hiddenItemIds } = yearbook;
  const photo = item?.photo ?? null;
  // An event's or a trip's photo has that resource's id, and is not a valid cover.
  const postedPhotos = pages
    .flatMap((page) => (page.layout === 'photos' ? page.items : []))
    .filter((entry) => entry.id === entry.photo.id);

  function saveChanges(body: RequestBody<'updateYearbook'>, confirmation: string): void {
    update.mutate({ path: { familyId, year }, body }, { onSuccess: () => showToast(confirmation), onError: showError });
  }

  const title = t('yearbooks.titleOfYear', { year });
  const menuActions: (SheetAction | false)[] = [
    postedPhotos.length > 0 && {
      label: t('yearbooks.changeCover'),
      icon: 'image',
      onPress: () => setIsChoosingCover(true),
    },
    hiddenItemIds.length > 0 && {
      label: t('yearbooks.restore', { count: hiddenItemIds.length }),
      icon: 'eye',
      onPress: () => saveChanges({ hiddenItemIds: { remove: hiddenItemIds } }, t('yearbooks.restored')),
    },
  ];
  return (
    <>
      <PrintedPagesScreen
        title={title}
        headerRight={<MenuButton title={title} actions={menuActions} />}
        pages={pages}
        onPressItem={setItem}
        notice={postedPhotos.length === 0 && <Notice icon="image" message={t('yearbooks.noPhotos')} />}
        actions={
          <ButtonRow>
            <Button
              label={t('yearbooks.download')}
              icon="download"
              variant="outline"
              grow
              isLoading={sharing.isPending}
              onPress={() => sharing.mutate(yearbook, { onError: showError })}
            />
            <Button
              label={t('yearbooks.order')}
              icon="printer"
              grow
              onPress={() => navigation.navigate('KeepsakePreview', { content: { source: 'yearbook', year } })}
            />
          </ButtonRow>
        }
      />
      <ActionSheet
        title={t('yearbooks.itemMenu')}
        isOpen={item !== null}
        onClose={() => setItem(null)}
        actions={[
          photo !== null && {
            label: t('yearbooks.enlarge'),
            icon: 'maximize-2',
            onPress: () => navigation.navigate('MediaViewer', { media: [photo] }),
          },
          item !== null && {
            label: t('yearbooks.hide'),
            description: t('yearbooks.hideHint'),
            icon: 'eye-off',
            onPress: () => saveChanges({ hiddenItemIds: { add: [item.id] } }, t('yearbooks.hidden')),
          },
        ]}
      />
      <CoverPicker
        photos={postedPhotos}
        coverMediaId={yearbook.cover?.id}
        isOpen={isChoosingCover}
        onClose={() => setIsChoosingCover(false)}
        onChoose={(coverMediaId) => saveChanges({ coverMediaId }, t('yearbooks.coverChanged'))}
      />
    </>
  );
}

export function YearbookScreen(props: ScreenProps<'Yearbook'>): ReactNode {
  const { t } = useTranslation();
  const { year } = props.route.params;
  const query = useYearbook(year);
  return (
    <QueryScreen title={t('yearbooks.titleOfYear', { year })} query={query} skeleton={<PrintedPagesSkeleton />}>
      {(yearbook) => <LoadedYearbook {...props} yearbook={yearbook} />}
    </QueryScreen>
  );
}
