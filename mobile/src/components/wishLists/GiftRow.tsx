import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import type { SheetAction } from '../../hooks/sheetAction';
import { useIsRowNarrow } from '../../hooks/useIsRowNarrow';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { radii, spacing } from '../../theme';
import { formatPrice } from '../../utils/gifts';
import { getAspectRatio } from '../../utils/media';
import { getLinkHost } from '../../utils/webAddresses';
import { MediaImage } from '../media/MediaImage';
import { DetailLine } from '../shared/DetailLine';
import { Card, IconTile, ListGroup, ListRow, Row, Sheet } from '../ui';
import { PendingRow } from '../writes/PendingRow';

type Gift = Pick<Schemas['WishItem'], 'id' | 'title' | 'link' | 'priceCents' | 'note'> & {
  photo?: Schemas['Media'] | null;
};

interface GiftRowProps {
  gift: Gift;
  /** Rendered before the details of `gift`. */
  caption?: string;
  /** Replaces the photo. */
  leading?: ReactNode;
  /** A claim button or a status. */
  action?: ReactNode;
  menuActions?: (SheetAction | false)[];
}

export const GIFT_PICTURE_SIZE = 56;
const MIN_PHOTO_ASPECT_RATIO = 4 / 3;
const NOTE_PREVIEW_LENGTH = 60;

/** Renders a wish item or a gift idea. Pressing it opens a sheet with its details and `menuActions`. */
export function GiftRow({ gift, caption, leading, action, menuActions = [] }: GiftRowProps): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const [isOpen, setIsOpen] = useState(false);
  const isActionInline = !useIsRowNarrow();
  const { title, link, note, photo } = gift;
  const price = gift.priceCents === null ? undefined : formatPrice(gift.priceCents);
  const summary = [
    caption,
    price,
    link && getLinkHost(link),
    note.length <= NOTE_PREVIEW_LENGTH ? note : t('wishLists.hasNote'),
  ];
  const linkAction: SheetAction | false = link !== null && {
    label: t('wishLists.openLink'),
    description: getLinkHost(link),
    icon: 'external-link',
    onPress: () => openUrl(link),
  };
  const actions = [linkAction, ...menuActions].filter((menuAction) => menuAction !== false);
  const hasDetails = Boolean(price ?? photo) || note !== '';
  const picture = photo ? (
    <MediaImage media={photo} style={styles.thumbnail} />
  ) : (
    <IconTile name="gift" tone="celebration" size={GIFT_PICTURE_SIZE} />
  );

  return (
    <PendingRow resourceId={gift.id}>
      <ListRow
        title={title}
        subtitle={summary.filter(Boolean).join(' · ')}
        leading={leading ?? picture}
        action={isActionInline && action}
        onPress={hasDetails || actions.length > 0 ? () => setIsOpen(true) : undefined}
      />
      {!isActionInline && action ? <Row style={styles.stackedAction}>{action}</Row> : null}
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {hasDetails && (
          <Card>
            {photo && (
              <MediaImage
                media={photo}
                size="display"
                label={title}
                style={[styles.photo, { aspectRatio: getAspectRatio(photo, MIN_PHOTO_ASPECT_RATIO) }]}
              />
            )}
            <DetailLine icon="tag" text={price} />
            <DetailLine icon="align-left" text={note} />
          </Card>
        )}
        <ListGroup>
          {actions.map(({ label, description, icon, tone, onPress }) => (
            <ListRow
              key={label}
              {...{ title: label, subtitle: description, icon, tone }}
              trailing={null}
              onPress={() => {
                setIsOpen(false);
                onPress();
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </PendingRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: GIFT_PICTURE_SIZE, height: GIFT_PICTURE_SIZE, borderRadius: radii.tile },
  stackedAction: { paddingLeft: spacing.card + GIFT_PICTURE_SIZE + spacing.md, paddingBottom: spacing.md },
  photo: { borderRadius: radii.tile },
});
