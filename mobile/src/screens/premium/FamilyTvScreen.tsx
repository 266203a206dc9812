import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PremiumPrompt } from '../../components/premium/PremiumPrompt';
import { Television } from '../../components/premium/Television';
import { NoPhotosState } from '../../components/shared/NoPhotosState';
import {
  Button,
  ChipRow,
  ListGroup,
  ListRow,
  Notice,
  QueryView,
  Screen,
  SectionHeading,
  SkeletonGroup,
} from '../../components/ui';
import { useSlideshow, type SlideshowSource } from '../../hooks/premium/useSlideshow';
import { useAccount } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

const SOURCES: SlideshowSource[] = ['recent', 'bestLoved', 'memories'];
const SPEEDS = ['slow', 'medium', 'fast'] as const;
const SECONDS_PER_SLIDE = { slow: 15, medium: 8, fast: 4 };

function SlideshowSettings({ navigation }: ScreenProps<'FamilyTv'>): ReactNode {
  const { t } = useTranslation();
  const [source, setSource] = useState<SlideshowSource>('recent');
  const [speed, setSpeed] = useState<(typeof SPEEDS)[number]>('medium');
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
          onPress={() => navigation.navigate('Slideshow', { source, secondsPerSlide: SECONDS_PER_SLIDE[speed] })}
        />
      }
    >
      <QueryView
        isCompact
        query={slideshow}
        skeleton={
          <SkeletonGroup>
            <Television />
          </SkeletonGroup>
        }
      >
        {() =>
          firstSlide ? (
            <Television photo={firstSlide.photo} />
          ) : (
            <NoPhotosState message={t('premium.tv.emptyMessage')} />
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
      <ChipRow
        wrap
        options={SPEEDS.map((value) => ({ value, label: t(`premium.tv.speeds.${value}`) }))}
        value={speed}
        onChange={setSpeed}
      />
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
