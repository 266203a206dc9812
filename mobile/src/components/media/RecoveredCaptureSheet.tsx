import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCaptureRecovery } from '../../hooks/media/useCaptureRecovery';
import { Button, Card, IconTile, Sheet, Stack, Text } from '../ui';

/** Offers to save the capture from `useCaptureRecovery`. It has no preview, because it may be a vault document. */
export function RecoveredCaptureSheet(): ReactNode {
  const { t } = useTranslation();
  const { capture, saveCapture, isSaving, confirmRemoval } = useCaptureRecovery();
  const [isClosed, setIsClosed] = useState(false);
  if (!capture) return null;

  const { kind } = capture;
  return (
    <Sheet title={t(`media.recovered.${kind}.title`)} isOpen={!isClosed} onClose={() => setIsClosed(true)}>
      <Card>
        <Stack align="center">
          <IconTile name={kind === 'photo' ? 'camera' : 'video'} size={56} />
          <Text align="center">{t(`media.recovered.${kind}.message`)}</Text>
        </Stack>
      </Card>
      <Button label={t('media.save')} icon="download" isLoading={isSaving} onPress={() => saveCapture(capture)} />
      <Button label={t(`media.recovered.${kind}.delete`)} variant="outline" onPress={() => confirmRemoval(capture)} />
    </Sheet>
  );
}
