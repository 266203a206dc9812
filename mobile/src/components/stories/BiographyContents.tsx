import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { spacing } from '../../theme';
import { countOffers, listIncludedSections, type StoryTheme } from '../../utils/stories';
import { Icon, ListGroup, ListRow, Text } from '../ui';

type Chapter = Schemas['BiographyChapter'];

interface BiographyContentsProps {
  biography: Schemas['Biography'];
  onOpen(theme: StoryTheme): void;
}

function describeChapter(t: TFunction, chapter: Chapter, isInReview: boolean): string {
  const sectionCount = listIncludedSections(chapter).length;
  const offerCount = countOffers(chapter);
  return [
    t('stories.memoryCount', { count: sectionCount }),
    isInReview && sectionCount > 0 && t(`stories.chapterStatuses.${chapter.status}`),
    offerCount > 0 && t('stories.chapter.offerCount', { count: offerCount }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function BiographyContents({ biography, onOpen }: BiographyContentsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {biography.chapters.map((chapter, index) => (
        <ListRow
          key={chapter.theme}
          title={chapter.title}
          titleContent={<Text variant="bookHeading">{chapter.title}</Text>}
          subtitle={describeChapter(t, chapter, biography.status !== 'draft')}
          leading={
            <Text variant="bookHeading" color="textMuted" align="center" style={{ minWidth: spacing.xxl }}>
              {index + 1}
            </Text>
          }
          trailing={
            chapter.status === 'draft' ? undefined : chapter.status === 'approved' ? (
              <Icon name="check-circle" color="success" />
            ) : (
              <Icon name="flag" color="danger" />
            )
          }
          onPress={() => onOpen(chapter.theme)}
        />
      ))}
    </ListGroup>
  );
}
