import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../useConfirmedAction';
import { useDraft, type Draft } from '../useDraft';
import { useFeedback } from '../useFeedback';
import { useServices } from '../useRuntime';
import { useExplainDeniedAccess } from './useExplainDeniedAccess';

type CaptureKind = 'photo' | 'video';

interface RecoveredCapture {
  fileId: string;
  kind: CaptureKind;
}

interface CaptureRecovery {
  /** The oldest capture that the user has neither saved nor deleted. */
  capture: RecoveredCapture | undefined;
  saveCapture(capture: RecoveredCapture): void;
  isSaving: boolean;
  confirmRemoval(capture: RecoveredCapture): Promise<void>;
}

/** Persisted while the system camera is open. A value at startup means that the process was killed during a capture. */
export function useCameraLaunch(): Draft<{ kind: CaptureKind; launchedAtMs: number }> {
  return useDraft('cameraLaunch', { kind: 'photo' as CaptureKind, launchedAtMs: 0 }, { isAccountWide: true });
}

/** On mounting, recovers what the system camera captured after Android had killed the app. */
export function useCaptureRecovery(): CaptureRecovery {
  const { t } = useTranslation();
  const { files, sharing, crashReporter } = useServices();
  const { showToast, showError } = useFeedback();
  const explainDeniedAccess = useExplainDeniedAccess();
  const runConfirmed = useConfirmedAction();
  const cameraLaunch = useCameraLaunch();
  const recovered = useDraft('recoveredCaptures', { captures: [] as RecoveredCapture[] }, { isAccountWide: true });
  const { captures } = recovered.value;

  const recoverCapture = useEffectEvent(async () => {
    if (!cameraLaunch.isSaved) return;
    const { kind, launchedAtMs } = cameraLaunch.value;
    const uri = await files.findCameraOutput(launchedAtMs);
    if (uri) recovered.update({ captures: [...captures, { fileId: (await files.importFile(uri)).id, kind }] });
    cameraLaunch.clear();
  });
  useEffect(() => void recoverCapture().catch(crashReporter.recordError), [crashReporter]);

  function removeCapture({ fileId }: RecoveredCapture): Promise<void> {
    recovered.update({ captures: captures.filter((capture) => capture.fileId !== fileId) });
    return files.remove(fileId);
  }

  const saving = useMutation({
    mutationFn: ({ fileId }: RecoveredCapture) => sharing.saveToLibrary({ uri: files.getUri(fileId) }),
    async onSuccess(isSaved, capture) {
      if (!isSaved) return void explainDeniedAccess('library');
      await removeCapture(capture);
      showToast(t('media.saved'));
    },
    onError: showError,
  });

  function confirmRemoval(capture: RecoveredCapture): Promise<void> {
    const question = {
      title: t('media.recovered.deleteTitle'),
      message: t('media.recovered.deleteMessage'),
      confirmLabel: t('common.delete'),
    };
    return runConfirmed(question, () => removeCapture(capture));
  }

  return { capture: captures[0], saveCapture: saving.mutate, isSaving: saving.isPending, confirmRemoval };
}
