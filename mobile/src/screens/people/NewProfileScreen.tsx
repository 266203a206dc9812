import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonFields } from '../../components/people/PersonFields';
import { Button, ErrorNotice, Notice, Screen } from '../../components/ui';
import { usePeopleWrite } from '../../hooks/people/usePeople';
import { toPersonInput, usePersonForm, type PersonFormValues } from '../../hooks/people/usePersonForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

export function NewProfileScreen({ route, navigation }: ScreenProps<'NewProfile'>): ReactNode {
  const { t } = useTranslation();
  const { kind } = route.params;
  const { familyId } = useMembership();
  const { control, handleSubmit, formState } = usePersonForm({ kind });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const write = usePeopleWrite('createPerson');

  async function createProfile(values: PersonFormValues): Promise<void> {
    const request = { path: { familyId }, body: toPersonInput(values) };
    const outcome = await write.submit(request, { summary: values.name, media: [values.photo] }).catch(() => null);
    if (!outcome) return;
    allowLeaving();
    if (outcome.status === 'queued') navigation.goBack();
    else navigation.replace('PersonProfile', { personId: outcome.response.id });
  }

  return (
    <Screen
      title={t(`people.add.${kind}`)}
      footer={
        <>
          <ErrorNotice error={write.error} />
          <Button label={t('people.createProfile')} isLoading={write.isPending} onPress={handleSubmit(createProfile)} />
        </>
      }
    >
      <Notice icon="shield" message={t('people.guardians.creatorNotice')} />
      <PersonFields control={control} isDetailed />
    </Screen>
  );
}
