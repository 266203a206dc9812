import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { radii, useTheme, type ColorName } from '../../theme';
import { Row } from '../ui';

type Chapter = Schemas['BiographyChapter'];

const STATUS_COLORS: Record<Chapter['status'], ColorName> = { draft: 'border', approved: 'success', flagged: 'danger' };

/** Renders one segment per item of `chapters`. `BiographyContents` gives the same status as text. */
export function ChapterProgress({ chapters, current }: { chapters: Chapter[]; current: Chapter }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row aria-hidden gap="xs">
      {chapters.map((chapter) => (
        <View
          key={chapter.theme}
          style={{
            flex: 1,
            height: 6,
            borderRadius: radii.pill,
            backgroundColor: colors[chapter === current ? 'primary' : STATUS_COLORS[chapter.status]],
          }}
        />
      ))}
    </Row>
  );
}
