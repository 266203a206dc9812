import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { ImportHistory } from '../../components/gedcom/ImportHistory';
import { ImportPreview } from '../../components/gedcom/ImportPreview';
import { Button, EmptyState, ListGroup, ListRow, Notice, Screen } from '../../components/ui';
import { useGedcomExport, useGedcomImports, useGedcomPreview } from '../../hooks/gedcom/useGedcom';
import { useFeedback } from '../../hooks/useFeedback';
import { describeError } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';

const FILE_LIMITS = { megabytes: LIMITS.gedcomBytes / 2 ** 20, personCount: LIMITS.gedcomPersonCount };

export function GedcomImportScreen({ navigation }: ScreenProps<'GedcomImport'>): ReactNode {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const preview = useGedcomPreview();
  const gedcomExport = useGedcomExport();
  const [result, setResult] = useState<Schemas['GedcomImport']>();
  const imports = useGedcomImports();
  const isUndone = imports.isSuccess && !imports.isFetching && imports.data.items.every(({ id }) => id !== result?.id);

  function chooseFile(): void {
    preview.mutate();
    setResult(undefined);
  }

  if (result && !isUndone) {
    return (
      <Screen
        title={t('gedcom.title')}
        footer={<Button label={t('gedcom.seeTree')} onPress={() => navigation.popTo('Tabs', { screen: 'Tree' })} />}
      >
        <EmptyState icon="check" backIcon="users" title={t('gedcom.doneTitle')} message={t('gedcom.doneMessage')} />
        <ImportHistory />
      </Screen>
    );
  }
  if (preview.data && !result) return <ImportPreview preview={preview.data} onImported={setResult} />;

  const isTooLarge = getErrorCode(preview.error) === 'LIMIT_EXCEEDED';
  return (
    <Screen
      title={t('gedcom.title')}
      footer={
        <>
          {preview.error && (
            <Notice
              tone="danger"
              icon="alert-circle"
              message={isTooLarge ? t('gedcom.tooLarge', FILE_LIMITS) : describeError(t, preview.error)}
            />
          )}
          <Button
            label={t(preview.isPending ? 'gedcom.reading' : 'gedcom.chooseFile')}
            icon="file-plus"
            isLoading={preview.isPending}
            onPress={chooseFile}
          />
        </>
      }
    >
      <EmptyState icon="file-text" backIcon="users" title={t('gedcom.heading')} message={t('gedcom.explanation')} />
      <ListGroup>
        <ListRow
          icon="download"
          title={t('gedcom.export')}
          subtitle={t(gedcomExport.isPending ? 'gedcom.exporting' : 'gedcom.exportHint')}
          onPress={() => gedcomExport.mutate(undefined, { onError: showError })}
        />
      </ListGroup>
      <ImportHistory />
    </Screen>
  );
}
