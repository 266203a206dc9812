import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FamilyNameField } from '../../components/families/FamilyNameField';
import { MemberRow } from '../../components/families/MemberRow';
import { StorageCard } from '../../components/families/StorageCard';
import {
  Button,
  Card,
  ErrorNotice,
  ListGroup,
  ListRow,
  Notice,
  QueryView,
  Screen,
  SectionHeading,
} from '../../components/ui';
import { useRemoveMember, useRenameFamily } from '../../hooks/families/useFamilies';
import { useDirectory, useDirectoryQuery } from '../../hooks/people/useDirectory';
import { useReportCount } from '../../hooks/reports/useReports';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useAccount, useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

function RenameCard(): ReactNode {
  const { t } = useTranslation();
  const { familyId, familyName } = useMembership();
  const { showToast } = useFeedback();
  const renameFamily = useRenameFamily();
  const { control, handleSubmit } = useForm({ defaultValues: { name: familyName } });
  const hasChanged = useWatch({ control, name: 'name' }).trim() !== familyName;
  const submitName = handleSubmit((body) =>
    renameFamily.mutate({ path: { familyId }, body }, { onSuccess: () => showToast(t('families.settings.renamed')) }),
  );
  return (
    <Card>
      <FamilyNameField control={control} name="name" />
      <ErrorNotice error={renameFamily.error} />
      {hasChanged && (
        <Button label={t('families.settings.rename')} isLoading={renameFamily.isPending} onPress={submitName} />
      )}
    </Card>
  );
}

export function FamilySettingsScreen({ navigation }: ScreenProps<'FamilySettings'>): ReactNode {
  const { t } = useTranslation();
  const reportCount = useReportCount();
  const account = useAccount();
  const { familyId, familyName, isAdmin } = useMembership();
  const { members } = useDirectory();
  const directoryQuery = useDirectoryQuery();
  const runConfirmed = useConfirmedAction();
  const removeMember = useRemoveMember();
  const { showToast } = useFeedback();
  const hasOneAdmin = members.filter((member) => member.isAdmin).length === 1;

  async function confirmLeaving(): Promise<void> {
    if (isAdmin && hasOneAdmin && members.length > 1) return showToast(t('families.errors.LAST_ADMIN'));
    const message = t(members.length > 1 ? 'families.settings.leaveMessage' : 'families.settings.leaveLastMessage');
    const question = {
      title: t('families.settings.leaveTitle', { familyName }),
      message,
      confirmLabel: t('families.settings.leave'),
    };
    await runConfirmed(question, () => removeMember.mutateAsync({ path: { familyId, userId: account.id } }));
  }

  return (
    <Screen title={isAdmin ? t('families.settings.title') : familyName}>
      {isAdmin && <RenameCard />}
      <ListGroup>
        <ListRow
          title={t('families.switcher.invite')}
          icon="user-plus"
          tone="success"
          onPress={() => navigation.navigate('Invite')}
        />
        {isAdmin && (
          <ListRow
            title={t('reports.title')}
            subtitle={reportCount > 0 ? t('reports.waiting', { count: reportCount }) : undefined}
            icon="flag"
            onPress={() => navigation.navigate('Reports')}
          />
        )}
      </ListGroup>
      <QueryView isCompact query={directoryQuery}>
        {() => (
          <>
            <SectionHeading title={t('families.settings.members', { count: members.length })} />
            <ListGroup>
              {members.map((member) => (
                <MemberRow key={member.id} member={member} isOnlyAdmin={hasOneAdmin && member.isAdmin} />
              ))}
            </ListGroup>
            <Notice icon="key" message={t('families.settings.adminHint')} />
            <SectionHeading title={t('families.storage.title')} />
            <StorageCard />
          </>
        )}
      </QueryView>
      <Button
        label={t('families.settings.leave')}
        variant="dangerText"
        isLoading={removeMember.isPending}
        isDisabled={members.length === 0}
        onPress={confirmLeaving}
      />
    </Screen>
  );
}
