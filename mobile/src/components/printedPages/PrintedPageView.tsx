import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { spacing } from '../../theme';
import { getAspectRatio } from '../../utils/media';
import { MediaImage } from '../media/MediaImage';
import { Row, Stack, Tag, Text, Touchable } from '../ui';
import { COVER_PHOTO_ASPECT_RATIO } from '../yearbooks/BookCover';
import { PrintedMonth } from './PrintedMonth';

type PrintedPage = Schemas['PrintedPage'];
type PageOf<Layout> = Extract<PrintedPage, { layout: Layout }>;

export interface PrintedPageItem {
  id: string;
  photo: Schemas['Media'] | null;
}

export interface PrintedPageOptions {
  /** If set, photos and notes are pressable. */
  onPressItem?(item: PrintedPageItem): void;
  lowResolutionPhotoIds?: string[];
}

interface PageProps<Layout> extends PrintedPageOptions {
  page: PageOf<Layout>;
}

function PagePhoto({
  photo,
  aspectRatio,
  lowResolutionPhotoIds,
}: PrintedPageOptions & { photo: Schemas['Media']; aspectRatio?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <MediaImage
        media={photo}
        size="display"
        contentFit={aspectRatio ? 'cover' : 'contain'}
        style={{ width: '100%', aspectRatio: aspectRatio ?? getAspectRatio(photo) }}
      />
      {lowResolutionPhotoIds?.includes(photo.id) && (
        <Row style={styles.warning}>
          <Tag label={t('yearbooks.lowResolution')} tone="celebration" icon="alert-triangle" />
        </Row>
      )}
    </View>
  );
}

function ItemFrame({
  item,
  label,
  onPressItem,
  children,
}: PrintedPageOptions & { item: PrintedPageItem; label: string; children: ReactNode }): ReactNode {
  if (!onPressItem) return <View style={styles.item}>{children}</View>;
  return (
    <Touchable label={label} onPress={() => onPressItem(item)} style={styles.item}>
      {children}
    </Touchable>
  );
}

function CoverPage({ page, ...options }: PageProps<'cover'>): ReactNode {
  return (
    <>
      {page.photo && <PagePhoto photo={page.photo} aspectRatio={COVER_PHOTO_ASPECT_RATIO} {...options} />}
      <Stack grow gap="xs" align="center" justify="center" style={styles.coverText}>
        <Text variant="bookTitle" align="center">
          {page.title}
        </Text>
        <Text variant="label" color="onCelebration" align="center">
          {page.subtitle}
        </Text>
      </Stack>
    </>
  );
}

/** With an odd number of `items`, the first spans the full row, as in the PDF. */
function PhotoGrid({ page: { items }, ...options }: PageProps<'photos'>): ReactNode {
  const { t } = useTranslation();
  const firstRowCount = Math.floor(items.length / 2);
  const rows = [items.slice(0, firstRowCount), items.slice(firstRowCount)].filter((row) => row.length > 0);
  return (
    <Stack grow justify="center">
      {rows.map((row, index) => (
        <Row key={index} gap="md" align="flex-start">
          {row.map((item) => (
            <Stack key={item.id} grow>
              <ItemFrame item={item} label={item.caption || t('yearbooks.photo')} {...options}>
                <PagePhoto photo={item.photo} {...options} />
                <Text variant="caption" align="center" numberOfLines={3} maxFontSizeMultiplier={1.4}>
                  {item.caption}
                </Text>
              </ItemFrame>
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

function NoteList({ page, ...options }: PageProps<'notes'>): ReactNode {
  return page.items.map(({ id, heading, text, attribution, isHandwritten, photo }) => (
    <ItemFrame
      key={id}
      item={{ id, photo: null }}
      label={[heading, text, attribution].filter(Boolean).join(', ')}
      {...options}
    >
      {photo && <PagePhoto photo={photo} {...options} />}
      {heading !== '' && (
        <Text variant="rowTitle" color="primary">
          {heading}
        </Text>
      )}
      {text !== '' && <Text variant={isHandwritten ? 'handwriting' : 'bookBody'}>{text}</Text>}
      {attribution !== '' && (
        <Text variant="caption" color="textMuted">
          {attribution}
        </Text>
      )}
    </ItemFrame>
  ));
}

/** Renders one `page` of a yearbook or a keepsake at the screen's width. */
export function PrintedPageView({ page, ...options }: PrintedPageOptions & { page: PrintedPage }): ReactNode {
  if (page.layout === 'cover') return <CoverPage page={page} {...options} />;
  return (
    <>
      {page.layout === 'month' && page.photo && (
        <PagePhoto photo={page.photo} aspectRatio={COVER_PHOTO_ASPECT_RATIO} {...options} />
      )}
      <Stack style={styles.content}>
        {page.title !== '' && (
          <Text role="heading" variant="bookHeading">
            {page.title}
          </Text>
        )}
        {page.layout === 'photos' && <PhotoGrid page={page} {...options} />}
        {page.layout === 'notes' && <NoteList page={page} {...options} />}
        {page.layout === 'month' && <PrintedMonth month={page.month} birthdays={page.birthdays} />}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.xl },
  coverText: { flexBasis: 'auto', padding: spacing.xl },
  item: { gap: spacing.xs },
  warning: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
});
