import type { FeatureModule } from '../feature';

export type WishListRoutes = {
  WishLists: { personId?: string } | undefined;
  WishList: { wishListId: string };
  Giving: undefined;
};

export const wishListFeature: FeatureModule<WishListRoutes> = {
  screens: {},
};
