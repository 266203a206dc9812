import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useGedcomCommit } from '../../hooks/gedcom/useGedcom';
import { useMatchSelection } from '../../hooks/gedcom/useMatchSelection';
import { Button, ErrorNotice, HeroCard, ListGroup, ListRow, Screen, SectionHeading, Stack, Text } from '../ui';
import { OwnRecordField, SuggestedMatches } from './MatchFields';

interface ImportPreviewProps {
  preview: Schemas['GedcomPreview'];
  onImported(result: Schemas['GedcomImport']): void;
}

export function ImportPreview({ preview, onImported }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const selection = useMatchSelection(preview);
  const commit = useGedcomCommit();
  const newPersonCount = preview.personCount - selection.matches.length;
  const request = { path: { gedcomImportId: preview.id }, body: { matches: selection.matches } };

  return (
    <Screen
      title={t('gedcom.previewTitle')}
      footer={
        <>
          <ErrorNotice error={commit.error} />
          <Button
            label={t('gedcom.commit', { count: newPersonCount })}
            isLoading={commit.isPending}
            onPress={() => commit.mutate(request, { onSuccess: onImported })}
          />
        </>
      }
    >
      <HeroCard>
        <Stack gap="none">
          <Text variant="overline" color="onPrimary">
            {t('gedcom.inThisFile')}
          </Text>
          <Text variant="display" color="onPrimary">
            {t('gedcom.personCount', { count: preview.personCount })}
          </Text>
          <Text variant="label" color="onPrimary">
            {t('gedcom.coupleCount', { count: preview.partnerEdgeCount })} ·{' '}
            {t('gedcom.parentLinkCount', { count: preview.parentEdgeCount })}
          </Text>
        </Stack>
      </HeroCard>
      <OwnRecordField people={preview.people} selection={selection} />
      <SuggestedMatches people={preview.people} selection={selection} />
      {preview.warnings.length > 0 && (
        <>
          <SectionHeading title={t('gedcom.warningsHeading')} />
          <ListGroup>
            {preview.warnings.map(({ code, count, examples }) => (
              <ListRow
                key={code}
                icon="alert-triangle"
                tone="celebration"
                title={t(`gedcom.warnings.${code}`, { count })}
                subtitle={[t(`gedcom.warningHints.${code}`), ...examples].join('\n')}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
