import { ComposerScreen } from '../../screens/posts/ComposerScreen';
import type { FeatureModule } from '../feature';

export type PostRoutes = {
  Composer: undefined;
  PostDetail: { postId: string };
  PersonPosts: { personId: string };
};

export const postFeature: FeatureModule<PostRoutes> = {
  screens: { Composer: ComposerScreen },
};
