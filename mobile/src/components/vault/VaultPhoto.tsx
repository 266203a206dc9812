import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFeedback } from '../../hooks/useFeedback';
import type { Download } from '../../services/types';
import { radii, spacing } from '../../theme';

const MAX_HEIGHT_SHARE = 0.62;
const INITIAL_ASPECT_RATIO = 4 / 3;

/** Renders the decrypted photo of `download` at the sheet's width, without the image cache. */
export function VaultPhoto({ download, title }: { download: Download; title: string }): ReactNode {
  const { showError } = useFeedback();
  const window = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  const height = Math.min((window.width - 2 * spacing.page) / aspectRatio, window.height * MAX_HEIGHT_SHARE);
  return (
    <Image
      source={{ uri: download.url, headers: download.headers }}
      cachePolicy="none"
      contentFit="contain"
      accessibilityLabel={title}
      style={{ height, borderRadius: radii.tile }}
      onLoad={({ source }) => source.height > 0 && setAspectRatio(source.width / source.height)}
      onError={showError}
    />
  );
}
