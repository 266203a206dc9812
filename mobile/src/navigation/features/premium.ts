import type { Schemas } from '../../api/types';
import { PremiumEffects } from '../../components/premium/PremiumEffects';
import type { CapsuleItemKind } from '../../components/timeCapsules/DraftCapsule';
import type { SlideshowSource } from '../../hooks/premium/useSlideshow';
import { FamilyTvScreen } from '../../screens/premium/FamilyTvScreen';
import { PremiumScreen } from '../../screens/premium/PremiumScreen';
import { SlideshowScreen } from '../../screens/premium/SlideshowScreen';
import { TimeCapsuleFormScreen } from '../../screens/timeCapsules/TimeCapsuleFormScreen';
import { TimeCapsuleItemScreen } from '../../screens/timeCapsules/TimeCapsuleItemScreen';
import { TimeCapsuleScreen } from '../../screens/timeCapsules/TimeCapsuleScreen';
import { TimeCapsulesScreen } from '../../screens/timeCapsules/TimeCapsulesScreen';
import { VaultScreen } from '../../screens/vault/VaultScreen';
import { YearbookScreen } from '../../screens/yearbooks/YearbookScreen';
import { YearbooksScreen } from '../../screens/yearbooks/YearbooksScreen';
import type { FeatureModule } from '../feature';

export type PremiumRoutes = {
  Premium: undefined;
  Vault: undefined;
  TimeCapsules: undefined;
  TimeCapsule: { timeCapsuleId: string };
  TimeCapsuleForm: { capsule: Schemas['TimeCapsuleSummary'] } | undefined;
  TimeCapsuleItem: { timeCapsuleId: string; kind: CapsuleItemKind; item?: Schemas['TimeCapsuleItem'] };
  Yearbooks: undefined;
  Yearbook: { year: number };
  FamilyTv: undefined;
  Slideshow: { source: SlideshowSource; secondsPerSlide: number };
};

export const premiumFeature: FeatureModule<PremiumRoutes> = {
  screens: {
    Premium: PremiumScreen,
    Vault: VaultScreen,
    TimeCapsules: TimeCapsulesScreen,
    TimeCapsule: TimeCapsuleScreen,
    TimeCapsuleForm: TimeCapsuleFormScreen,
    TimeCapsuleItem: TimeCapsuleItemScreen,
    Yearbooks: YearbooksScreen,
    Yearbook: YearbookScreen,
    FamilyTv: FamilyTvScreen,
    Slideshow: SlideshowScreen,
  },
  Effects: PremiumEffects,
};
