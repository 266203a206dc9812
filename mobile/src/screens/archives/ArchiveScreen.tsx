import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { ConfirmIdentitySheet } from '../../components/accounts/ConfirmIdentitySheet';
import { FormIntro } from '../../components/shared/FormIntro';
import {
  Button,
  Card,
  ErrorNotice,
  ListGroup,
  ListRow,
  ListSkeleton,
  Notice,
  ProgressBar,
  QueryView,
  Screen,
  SectionHeading,
  Text,
} from '../../components/ui';
import { useArchive, useDownloadArchivePart, useRequestArchive } from '../../hooks/archives/useArchive';
import { formatDate } from '../../utils/dates';

const MEGABYTE = 1_000_000;

const CONTENTS = [
  { name: 'media', icon: 'image', tone: 'primary' },
  { name: 'writing', icon: 'edit-3', tone: 'accent' },
  { name: 'vault', icon: 'lock', tone: 'celebration' },
] as const;

function ArchiveProgress({ fraction }: { fraction: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="rowTitle">{t('archives.building')}</Text>
      <ProgressBar fraction={fraction} label={t('archives.building')} />
      <Text variant="caption" color="textMuted">
        {t('archives.buildingHint')}
      </Text>
    </Card>
  );
}

function ArchiveParts({ archive, expiresAt }: { archive: Schemas['Archive']; expiresAt: string }): ReactNode {
  const { t } = useTranslation();
  const download = useDownloadArchivePart();
  const [requestedPartNumber, setRequestedPartNumber] = useState<number>();
  const count = archive.parts.length;

  return (
    <>
      <SectionHeading title={t('archives.ready', { date: formatDate(new Date(expiresAt)) })} />
      <ListGroup>
        {archive.parts.map(({ number, bytes }) => {
          const name = count === 1 ? t('archives.singlePart') : t('archives.part', { number, count });
          const isLoading = download.isPending && download.variables.partNumber === number;
          return (
            <ListRow
              key={number}
              title={name}
              subtitle={t('archives.size', { megabytes: Math.ceil(bytes / MEGABYTE) })}
              icon="package"
              tone="success"
              action={
                <Button
                  label={t('archives.download')}
                  accessibilityLabel={t('archives.downloadLabel', { name })}
                  size="small"
                  isLoading={isLoading}
                  onPress={() => setRequestedPartNumber(number)}
                />
              }
            />
          );
        })}
      </ListGroup>
      <ErrorNotice error={download.error} />
      <Notice icon="lock" message={t('archives.privacyHint')} />
      <ConfirmIdentitySheet
        isOpen={requestedPartNumber !== undefined}
        onClose={() => setRequestedPartNumber(undefined)}
        onConfirmed={() => download.mutate({ archiveId: archive.id, partNumber: requestedPartNumber ?? 1 })}
      />
    </>
  );
}

export function ArchiveScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useArchive();
  const requestArchive = useRequestArchive();

  return (
    <Screen title={t('archives.title')}>
      <FormIntro icon="archive" tone="success" title={t('archives.heading')} message={t('archives.message')} />
      <QueryView isCompact query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {({ archive }) =>
          archive?.status === 'building' ? (
            <ArchiveProgress fraction={archive.progress} />
          ) : (
            <>
              {archive?.expiresAt && <ArchiveParts archive={archive} expiresAt={archive.expiresAt} />}
              <ErrorNotice error={requestArchive.error} />
              <Button
                label={t(archive ? 'archives.requestAgain' : 'archives.request')}
                variant={archive ? 'outline' : 'primary'}
                isLoading={requestArchive.isPending}
                onPress={() => requestArchive.mutate({})}
              />
            </>
          )
        }
      </QueryView>
      <SectionHeading title={t('archives.contentsHeading')} />
      <ListGroup>
        {CONTENTS.map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            {...appearance}
            title={t(`archives.contents.${name}.title`)}
            subtitle={t(`archives.contents.${name}.text`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
