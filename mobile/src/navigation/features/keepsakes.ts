import type { Schemas } from '../../api/types';
import type { Product } from '../../components/keepsakes/products';
import { KeepsakePreviewScreen } from '../../screens/keepsakes/KeepsakePreviewScreen';
import { NewOrderScreen } from '../../screens/keepsakes/NewOrderScreen';
import { OrderAddressScreen } from '../../screens/keepsakes/OrderAddressScreen';
import { OrderScreen } from '../../screens/keepsakes/OrderScreen';
import { OrdersScreen } from '../../screens/keepsakes/OrdersScreen';
import { ShopScreen } from '../../screens/keepsakes/ShopScreen';
import type { FeatureModule } from '../feature';

export type KeepsakeRoutes = {
  Shop: undefined;
  Orders: undefined;
  Order: { orderId: string };
  /** `sourceId` is the card's id for a card, and the person's id for a biography book. */
  NewOrder: { product: Product; sourceId?: string };
  KeepsakePreview: { content: Schemas['KeepsakeContent'] };
  OrderAddress: { content: Schemas['KeepsakeContent'] };
};

export const keepsakeFeature: FeatureModule<KeepsakeRoutes> = {
  screens: {
    Shop: ShopScreen,
    Orders: OrdersScreen,
    Order: OrderScreen,
    NewOrder: NewOrderScreen,
    KeepsakePreview: KeepsakePreviewScreen,
    OrderAddress: OrderAddressScreen,
  },
};
