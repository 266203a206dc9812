import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../people/useDirectory';
import { useMembership } from '../useSession';
import { useFamilyPhotos } from './useKeepsakes';

const PHOTO_INDEXES = { photoBook: 0, card: 2, calendar: 3 };

/** Returns a title and a family photo for the thumbnail of `product`. */
export function useProductSample(product: Schemas['KeepsakeOrder']['product']): {
  title: string;
  photo: Schemas['Media'] | null | undefined;
} {
  const { t } = useTranslation();
  const { familyName } = useMembership();
  const { me } = useDirectory();
  const photos = useFamilyPhotos().data ?? [];
  return {
    title: t(`keepsakes.products.${product}.sample`, { familyName }),
    photo: product === 'bioBook' ? me?.photo : (photos[PHOTO_INDEXES[product]] ?? photos[0])?.photo,
  };
}
