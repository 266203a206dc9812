import { PremiumEffects } from '../../components/premium/PremiumEffects';
import type { SlideshowSource } from '../../hooks/premium/useSlideshow';
import { FamilyTvScreen } from '../../screens/premium/FamilyTvScreen';
import { PremiumScreen } from '../../screens/premium/PremiumScreen';
import { SlideshowScreen } from '../../screens/premium/SlideshowScreen';
import type { FeatureModule } from '../feature';

export type PremiumRoutes = {
  Premium: undefined;
  FamilyTv: undefined;
  Slideshow: { source: SlideshowSource; secondsPerSlide: number };
};

export const premiumFeature: FeatureModule<PremiumRoutes> = {
  screens: {
    Premium: PremiumScreen,
    FamilyTv: FamilyTvScreen,
    Slideshow: SlideshowScreen,
  },
  Effects: PremiumEffects,
};
