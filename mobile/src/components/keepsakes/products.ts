import type { Schemas } from '../../api/types';
import { radii, type Tone } from '../../theme';
import type { IconName } from '../../theme/icons';

export type Product = Schemas['KeepsakeOrder']['product'];

export const THUMBNAIL_STYLE = { width: 60, height: 60, borderRadius: radii.thumbnail };

export const PRODUCT_APPEARANCES: Record<Product, { icon: IconName; tone: Tone }> = {
  photoBook: { icon: 'image', tone: 'celebration' },
  bioBook: { icon: 'book-open', tone: 'memorial' },
  card: { icon: 'gift', tone: 'accent' },
  calendar: { icon: 'calendar', tone: 'success' },
};
