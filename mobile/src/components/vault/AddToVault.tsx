import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useAddVaultItem, usePickDocument, type DocumentSource, type PickedDocument } from '../../hooks/vault/useVault';
import { ActionSheet, ProgressBar, Sheet } from '../ui';
import { VaultTitleForm } from './VaultTitleForm';

function UploadSheet({ document, onDone }: { document: PickedDocument; onDone(): void }): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const { showToast, showError } = useFeedback();
  const { addition, fraction } = useAddVaultItem(document);

  // The upload continues after the sheet closes, so its result is also reported outside the sheet.
  function saveDocument(title: string): void {
    addition.mutateAsync(title).then(() => {
      showToast(t('vault.added'));
      void files.remove(document.file.id);
      onDone();
    }, showError);
  }

  function closeSheet(): void {
    if (!addition.isPending) void files.remove(document.file.id);
    onDone();
  }

  return (
    <Sheet title={t('vault.add')} isOpen onClose={closeSheet}>
      <VaultTitleForm
        initialTitle={document.title}
        submitLabel={t('vault.saveToVault')}
        mutation={{ isPending: addition.isPending, error: null }}
        onSubmit={saveDocument}
      />
      {addition.isPending && <ProgressBar fraction={fraction} label={t('vault.uploading')} />}
    </Sheet>
  );
}

/** Prompts for a document's source and title, then uploads it. */
export function AddToVault({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const pickDocument = usePickDocument();
  const [document, setDocument] = useState<PickedDocument>();
  const pickFrom = (source: DocumentSource): void => void pickDocument(source).then(setDocument, showError);

  return (
    <>
      <ActionSheet
        title={t('vault.add')}
        isOpen={isOpen}
        onClose={onClose}
        actions={[
          { label: t('vault.chooseFile'), icon: 'file-text', onPress: () => pickFrom('files') },
          { label: t('vault.choosePhoto'), icon: 'image', onPress: () => pickFrom('library') },
          { label: t('vault.takePhoto'), icon: 'camera', onPress: () => pickFrom('camera') },
        ]}
      />
      {document && (
        <UploadSheet
          key={document.file.id}
          document={document}
          onDone={() => setDocument((current) => (current === document ? undefined : current))}
        />
      )}
    </>
  );
}
