import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeepAwake } from '../../components/media/KeepAwake';
import { SlideshowPlayer } from '../../components/premium/SlideshowPlayer';
import { NoPhotosState } from '../../components/shared/NoPhotosState';
import { GridSkeleton, QueryView, Screen } from '../../components/ui';
import { useLandscapeOrientation, useSlideshow } from '../../hooks/premium/useSlideshow';
import type { ScreenProps } from '../../navigation/routes';

const SKELETON_HEIGHT = 240;

export function SlideshowScreen({ navigation, route: { params } }: ScreenProps<'Slideshow'>): ReactNode {
  const { t } = useTranslation();
  const slideshow = useSlideshow(params.source);
  useLandscapeOrientation();

  if (!slideshow.data?.slides.length) {
    return (
      <Screen title={t('premium.benefits.familyTv.title')}>
        <QueryView query={slideshow} skeleton={<GridSkeleton columnCount={1} tileHeight={SKELETON_HEIGHT} />}>
          {() => <NoPhotosState message={t('premium.tv.emptyMessage')} />}
        </QueryView>
      </Screen>
    );
  }
  return (
    <>
      <StatusBar hidden />
      <KeepAwake />
      <SlideshowPlayer
        slideshow={slideshow.data}
        secondsPerSlide={params.secondsPerSlide}
        onClose={() => navigation.goBack()}
      />
    </>
  );
}
