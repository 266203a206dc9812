import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../theme';
import { IconButton, Row, Text } from '../ui';

interface PagerControlsProps {
  index: number;
  pageCount: number;
  onIndexChange(index: number): void;
  color: ColorName;
  buttonBackground: ColorName;
}

/** Renders "2 of 6" between previous and next buttons. Returns null for a single page. */
export function PagerControls({
  index,
  pageCount,
  onIndexChange,
  color,
  buttonBackground,
}: PagerControlsProps): ReactNode {
  const { t } = useTranslation();
  const arrowColors = { color, background: buttonBackground };
  if (pageCount <= 1) return null;
  return (
    <Row justify="center" gap="md" style={{ flexShrink: 1 }}>
      <IconButton
        {...arrowColors}
        icon="chevron-left"
        label={t('media.previous')}
        isDisabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <Text variant="label" color={color} align="center" maxFontSizeMultiplier={1.4}>
        {t('media.position', { position: index + 1, count: pageCount })}
      </Text>
      <IconButton
        {...arrowColors}
        icon="chevron-right"
        label={t('media.next')}
        isDisabled={index === pageCount - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </Row>
  );
}
