import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildGiftBody, GiftForm } from '../../components/wishLists/GiftForm';
import { useSaveWishItem } from '../../hooks/wishLists/useWishLists';
import type { ScreenProps } from '../../navigation/routes';

export function WishItemFormScreen({ route }: ScreenProps<'WishItemForm'>): ReactNode {
  const { t } = useTranslation();
  const { wishListId, item } = route.params;
  const saveItem = useSaveWishItem(wishListId, item?.id, {
    ...buildGiftBody(item),
    photoMediaId: item?.photo?.id ?? null,
  });
  return (
    <GiftForm
      title={t(item ? 'wishLists.editWish' : 'wishLists.newWish')}
      submitLabel={t(item ? 'common.save' : 'wishLists.addToList')}
      gift={item}
      hasPhoto
      onSave={(gift, photo) => saveItem({ ...gift, photoMediaId: photo?.id ?? null }, photo)}
    />
  );
}
