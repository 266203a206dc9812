import type { ReactNode } from 'react';
import { KeepsakePreview } from '../../components/keepsakes/KeepsakePreview';
import { PhotoBookChooser } from '../../components/keepsakes/PhotoBookChooser';
import { BiographyChooser, CalendarChooser, CardChooser } from '../../components/keepsakes/SourceChoosers';
import type { ScreenProps } from '../../navigation/routes';

const CHOOSERS = {
  photoBook: PhotoBookChooser,
  bioBook: BiographyChooser,
  card: CardChooser,
  calendar: CalendarChooser,
};

export function NewOrderScreen({ navigation, route }: ScreenProps<'NewOrder'>): ReactNode {
  const { product, sourceId } = route.params;
  if (sourceId && product === 'card') return <KeepsakePreview content={{ source: 'card', cardId: sourceId }} />;
  if (sourceId && product === 'bioBook')
    return <KeepsakePreview content={{ source: 'biography', personId: sourceId }} />;
  const Chooser = CHOOSERS[product];
  return <Chooser onChoose={(content) => navigation.navigate('KeepsakePreview', { content })} />;
}
