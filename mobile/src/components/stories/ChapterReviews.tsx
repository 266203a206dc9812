import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useBiographyChange } from '../../hooks/stories/useBiography';
import { getCalledName } from '../../shared/names.generated';
import { Avatar, AvatarStack } from '../people/Avatar';
import { Button, Card, ErrorNotice, Row, Stack, Text } from '../ui';

interface ChapterReviewsProps {
  biography: Schemas['Biography'];
  chapter: Schemas['BiographyChapter'];
}

export function ChapterFlags({ biography, chapter, onEdit }: ChapterReviewsProps & { onEdit(): void }): ReactNode {
  const { t } = useTranslation();
  const { findPerson } = useDirectory();
  const path = { personId: biography.person.id, theme: chapter.theme };
  const dismissal = useBiographyChange('dismissChapterFlags');
  if (chapter.status !== 'flagged') return null;
  return (
    <Card background="dangerTint">
      <Text variant="title">{t('stories.review.flaggedTitle')}</Text>
      {chapter.reviews
        .filter((review) => review.decision === 'flagged')
        .map(({ authorPersonId, note }) => (
          <Row key={authorPersonId} gap="md" align="flex-start">
            <Avatar person={findPerson(authorPersonId)} size={36} />
            <Stack gap="none" grow>
              <Text variant="label">{findPerson(authorPersonId)?.name}</Text>
              <Text>{note}</Text>
            </Stack>
          </Row>
        ))}
      <ErrorNotice error={dismissal.error} />
      {biography.canEdit && (
        <Row wrap>
          <Button
            label={t('stories.review.edit')}
            size="small"
            variant="outline"
            style={{ flexGrow: 1 }}
            onPress={onEdit}
          />
          <Button
            label={t('stories.review.dismiss')}
            size="small"
            variant="outline"
            style={{ flexGrow: 1 }}
            isLoading={dismissal.isPending}
            onPress={() => dismissal.submit({ path })}
          />
        </Row>
      )}
    </Card>
  );
}

/** Lists the completed and the pending approvals of `chapter`. */
export function ChapterApprovals({ biography: { person }, chapter }: ChapterReviewsProps): ReactNode {
  const { t } = useTranslation();
  const { findPerson } = useDirectory();
  const approvers = chapter.reviews
    .filter((review) => review.decision === 'approved')
    .map((review) => findPerson(review.authorPersonId));
  const names = approvers.map((approver) => getCalledName(approver ?? { name: t('common.someone') }));
  const lastName = names.at(-1);
  const editor = person.kind === 'member' ? getCalledName(person) : t('stories.review.aGuardian');
  const sentences = [
    lastName &&
      t('stories.review.approvedBy', {
        count: names.length,
        names: names.slice(0, -1).join(', '),
        lastName,
      }),
    chapter.status === 'draft' &&
      t(
        chapter.hasEditorApproval
          ? 'stories.review.needsRelative'
          : approvers.length > 0
            ? 'stories.review.needsEditor'
            : 'stories.review.needsBoth',
        { editor },
      ),
  ];
  return (
    <Row>
      {approvers.length > 0 && <AvatarStack people={approvers} size={32} limit={3} />}
      <Text variant="caption" color="textMuted">
        {sentences.filter(Boolean).join(' ')}
      </Text>
    </Row>
  );
}
