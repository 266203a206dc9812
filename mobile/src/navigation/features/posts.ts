import { ComposerScreen } from '../../screens/posts/ComposerScreen';
import { EditPostScreen } from '../../screens/posts/EditPostScreen';
import { PersonPostsScreen } from '../../screens/posts/PersonPostsScreen';
import { PostDetailScreen } from '../../screens/posts/PostDetailScreen';
import type { FeatureModule } from '../feature';

export type PostRoutes = {
  Composer: { isMemory: boolean } | undefined;
  EditPost: { postId: string };
  PostDetail: { postId: string };
  PersonPosts: { personId: string };
};

export const postFeature: FeatureModule<PostRoutes> = {
  screens: {
    Composer: ComposerScreen,
    EditPost: EditPostScreen,
    PostDetail: PostDetailScreen,
    PersonPosts: PersonPostsScreen,
  },
};
