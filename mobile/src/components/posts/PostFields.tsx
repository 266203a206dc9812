import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { useDirectory } from '../../hooks/people/useDirectory';
import type { PostForm } from '../../hooks/posts/usePosts';
import { isWithinLimit } from '../../utils/text';
import { Avatar } from '../people/Avatar';
import { PeoplePicker } from '../people/PeoplePicker';
import { PersonName } from '../people/PersonName';
import { Card, ListGroup, ListRow, Row, Sheet, Stack, SwitchRow, Tag, TextField, Touchable } from '../ui';
import { ComposerMedia } from './ComposerMedia';

export function isPostComplete({ text, media }: PostForm): boolean {
  return (text.trim() !== '' || media.length > 0) && isWithinLimit(text, LIMITS.postTextLength);
}

function describeViewers(t: TFunction, names: string[]): string {
  const [first, second] = names;
  if (!first) return t('posts.onlyYou');
  if (!second) return t('posts.oneViewer', { first });
  return t(names.length > 2 ? 'posts.manyViewers' : 'posts.twoViewers', { first, second, more: names.length - 2 });
}

/** The fields of a new or an edited post. */
export function PostFields({
  form,
  onChange,
}: {
  form: PostForm;
  onChange(changes: Partial<PostForm>): void;
}): ReactNode {
  const { t } = useTranslation();
  const { me, members, getShortName } = useDirectory();
  const [openSheet, setOpenSheet] = useState<'audience' | 'people'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const candidates = members.flatMap((member) =>
    member.userId && member !== me ? [{ ...member, id: member.userId }] : [],
  );
  const viewers = candidates.filter(({ id }) => form.viewerIds.includes(id));
  const isSelected = form.audience === 'selected';
  const audience = isSelected ? describeViewers(t, viewers.map(getShortName)) : t('posts.wholeFamily');

  function chooseAudience(value: PostForm['audience']): void {
    onChange({ audience: value });
    setOpenSheet(value === 'selected' ? 'people' : undefined);
  }

  return (
    <>
      <Card>
        <Row gap="md">
          <Avatar person={me} />
          <Stack gap="xs" grow align="flex-start">
            <PersonName person={me} shortName={me ? getShortName(me) : t('common.you')} />
            <Touchable
              label={audience}
              hitSlop={10}
              onPress={() => setOpenSheet('audience')}
              style={{ maxWidth: '100%' }}
            >
              <Tag icon={isSelected ? 'lock' : 'users'} tone={isSelected ? 'accent' : 'primary'} label={audience} />
            </Touchable>
          </Stack>
        </Row>
        <TextField
          label={t('posts.textLabel')}
          placeholder={t('posts.textLabel')}
          isLabelHidden
          isBorderless
          multiline
          limit={LIMITS.postTextLength}
          value={form.text}
          onChangeText={(text) => onChange({ text })}
        />
        <ComposerMedia media={form.media} onChange={(media) => onChange({ media })} />
      </Card>
      <ListGroup>
        <ListRow title={t('posts.audience')} subtitle={audience} icon="eye" onPress={() => setOpenSheet('audience')} />
        <SwitchRow
          title={t('posts.isMemory')}
          subtitle={t('posts.isMemoryHint')}
          icon="clock"
          tone="celebration"
          value={form.isMemory}
          onChange={(isMemory) => onChange({ isMemory })}
        />
      </ListGroup>
      <Sheet title={t('posts.audience')} isOpen={openSheet === 'audience'} onClose={closeSheet}>
        <ListGroup>
          <ListRow
            title={t('posts.wholeFamily')}
            subtitle={t('posts.wholeFamilyHint')}
            icon="users"
            selection={{ role: 'radio', isSelected: !isSelected }}
            onPress={() => chooseAudience('all')}
          />
          <ListRow
            title={t('posts.selectedPeople')}
            subtitle={t('posts.selectedPeopleHint')}
            icon="lock"
            tone="accent"
            selection={{ role: 'radio', isSelected }}
            onPress={() => chooseAudience('selected')}
          />
        </ListGroup>
      </Sheet>
      <PeoplePicker
        title={t('posts.choosePeople')}
        isOpen={openSheet === 'people'}
        onClose={closeSheet}
        people={candidates}
        selectedIds={viewers.map(({ id }) => id)}
        onChange={(viewerIds) => onChange({ viewerIds })}
      />
    </>
  );
}
