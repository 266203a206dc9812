import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaImage } from '../../components/media/MediaImage';
import { PremiumPrompt } from '../../components/premium/PremiumPrompt';
import {
  Button,
  Card,
  Chip,
  EmptyState,
  ListGroup,
  ListRow,
  Notice,
  QueryView,
  Row,
  Screen,
  SectionHeading,
  SkeletonBlock,
} from '../../components/ui';
import { useSlideshow, type SlideshowSource } from '../../hooks/premium/useSlideshow';
import { useAccount } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

const SOURCES: SlideshowSource[] = ['recent', 'bestLoved', 'memories'];
const SPEEDS = [
  { name: 'slow', seconds: 15 },
  { name: 'medium', seconds: 8 },
  { name: 'fast', seconds: 4 },
] as const;
const PREVIEW_HEIGHT = 200;

function SlideshowSettings({ navigation }: ScreenProps<'FamilyTv'>): ReactNode {
  const { t } = useTranslation();
  const [source, setSource] = useState<SlideshowSource>('recent');
  const [secondsPerSlide, setSecondsPerSlide] = useState<number>(SPEEDS[1].seconds);
  const slideshow = useSlideshow(source);
  const firstSlide = slideshow.data?.slides[0];

  return (
    <Screen
      title={t('premium.benefits.familyTv.title')}
      footer={
        <Button
          label={t('premium.tv.start')}
          icon="play-filled"
          isDisabled={!firstSlide}
          onPress={() => navigation.navigate('Slideshow', { source, secondsPerSlide })}
        />
      }
    >
      <QueryView isCompact query={slideshow} skeleton={<SkeletonBlock height={PREVIEW_HEIGHT} />}>
        {() =>
          firstSlide ? (
            <Card isFlush>
              <MediaImage media={firstSlide.photo} size="display" style={{ height: PREVIEW_HEIGHT }} />
            </Card>
          ) : (
            <EmptyState
              icon="tv"
              backIcon="image"
              title={t('premium.tv.emptyTitle')}
              message={t('premium.tv.emptyMessage')}
            />
          )
        }
      </QueryView>
      <SectionHeading title={t('premium.tv.sourceHeading')} />
      <ListGroup>
        {SOURCES.map((option) => (
          <ListRow
            key={option}
            title={t(`premium.tv.sources.${option}`)}
            selection={{ role: 'radio', isSelected: option === source }}
            onPress={() => setSource(option)}
          />
        ))}
      </ListGroup>
      <SectionHeading title={t('premium.tv.speedHeading')} />
      <Row wrap role="radiogroup">
        {SPEEDS.map(({ name, seconds }) => (
          <Chip
            key={name}
            label={t(`premium.tv.speeds.${name}`)}
            grow
            isSelected={seconds === secondsPerSlide}
            onPress={() => setSecondsPerSlide(seconds)}
          />
        ))}
      </Row>
      <Notice icon="cast" message={t('premium.tv.hint')} />
    </Screen>
  );
}

export function FamilyTvScreen(props: ScreenProps<'FamilyTv'>): ReactNode {
  const { t } = useTranslation();
  if (useAccount().isPremium) return <SlideshowSettings {...props} />;
  return (
    <Screen title={t('premium.benefits.familyTv.title')}>
      <PremiumPrompt benefit="familyTv" />
    </Screen>
  );
}
