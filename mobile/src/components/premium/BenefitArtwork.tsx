import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useProductSample } from '../../hooks/keepsakes/useProductSample';
import { Chest } from '../timeCapsules/Chest';
import { Safe } from '../vault/Safe';
import { BookCover } from '../yearbooks/BookCover';
import { Television } from './Television';

const BOOK_WIDTH = 170;

function SampleYearbook(): ReactNode {
  return <BookCover {...useProductSample('photoBook')} width={BOOK_WIDTH} icon="book-open" />;
}

function SampleTelevision(): ReactNode {
  const { photo } = useProductSample('photoBook');
  return (
    <View style={{ alignSelf: 'stretch' }}>
      <Television photo={photo ?? undefined} />
    </View>
  );
}

/** Maps each premium benefit that has a screen to its illustration. */
export const BENEFIT_ARTWORK = {
  vault: <Safe />,
  timeCapsules: <Chest isOpen />,
  yearbook: <SampleYearbook />,
  familyTv: <SampleTelevision />,
};
