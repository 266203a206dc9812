import type { Schemas } from '../../api/types';
import { GiftIdeaFormScreen } from '../../screens/wishLists/GiftIdeaFormScreen';
import { GivingScreen } from '../../screens/wishLists/GivingScreen';
import { WishItemFormScreen } from '../../screens/wishLists/WishItemFormScreen';
import { WishListFormScreen } from '../../screens/wishLists/WishListFormScreen';
import { WishListScreen } from '../../screens/wishLists/WishListScreen';
import { WishListsScreen } from '../../screens/wishLists/WishListsScreen';
import type { FeatureModule } from '../feature';

export type WishListRoutes = {
  WishLists: { personId?: string } | undefined;
  WishList: { wishListId: string };
  Giving: undefined;
  WishListForm: { personId: string; list?: Schemas['WishList'] };
  WishItemForm: { wishListId: string; item?: Schemas['WishItem'] };
  GiftIdeaForm: { personId: string; idea?: Schemas['GiftIdea'] };
};

export const wishListFeature: FeatureModule<WishListRoutes> = {
  screens: {
    WishLists: WishListsScreen,
    WishList: WishListScreen,
    Giving: GivingScreen,
    WishListForm: WishListFormScreen,
    WishItemForm: WishItemFormScreen,
    GiftIdeaForm: GiftIdeaFormScreen,
  },
};
