import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { MediaItem } from '../../api/upload';
import { MediaImage } from '../../components/media/MediaImage';
import { Button, Card, Row, Screen, TextField } from '../../components/ui';
import { usePickMedia } from '../../hooks/media/usePickMedia';
import { useCreatePost } from '../../hooks/posts/usePosts';
import { useDraft } from '../../hooks/useDraft';
import { useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { radii } from '../../theme';
import { isWithinLimit } from '../../utils/text';

export function ComposerScreen({ navigation }: ScreenProps<'Composer'>): ReactNode {
  const { t } = useTranslation();
  const draft = useDraft(`post:${useMembership().familyId}`, { text: '', media: [] as MediaItem[] });
  const pickMedia = usePickMedia();
  const createPost = useCreatePost();
  const { text, media } = draft.value;
  const canPublish = (text.trim() !== '' || media.length > 0) && isWithinLimit(text, LIMITS.postTextLength);

  async function addPhotos(): Promise<void> {
    const files = await pickMedia({ source: 'library', kinds: ['photo'], limit: LIMITS.postMediaCount - media.length });
    draft.update({ media: [...media, ...files] });
  }

  function publishPost(): void {
    createPost({ text, audience: 'all' }, media);
    draft.clear();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('posts.newPost')}
      footer={<Button label={t('posts.publish')} isDisabled={!canPublish} onPress={publishPost} />}
    >
      <Card>
        <TextField
          label={t('posts.textLabel')}
          multiline
          limit={LIMITS.postTextLength}
          value={text}
          onChangeText={(value) => draft.update({ text: value })}
        />
        <Row wrap>
          {media.map((item) => (
            <MediaImage key={item.id} media={item} style={{ width: 100, height: 100, borderRadius: radii.thumbnail }} />
          ))}
        </Row>
        <Button label={t('posts.addPhotos')} icon="image" variant="secondary" onPress={addPhotos} />
      </Card>
    </Screen>
  );
}
