import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { PersonFields } from '../../components/people/PersonFields';
import { Button, ErrorNotice, FormSkeleton, QueryScreen, Screen } from '../../components/ui';
import { usePeopleWrite, useProfile } from '../../hooks/people/usePeople';
import { toPersonChanges, usePersonForm, type PersonFormValues } from '../../hooks/people/usePersonForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';

function listKinds({
  kind,
  hasAccount,
}: Schemas['Profile']): readonly ('placeholder' | 'child' | 'memorial')[] | undefined {
  if (hasAccount || kind === 'pet' || kind === 'member') return undefined;
  return kind === 'placeholder' ? ['placeholder', 'child', 'memorial'] : ['child', 'memorial', 'placeholder'];
}

function EditPersonForm({ profile }: { profile: Schemas['Profile'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = usePersonForm(profile);
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const write = usePeopleWrite('updatePerson');

  async function savePerson(values: PersonFormValues): Promise<void> {
    const request = { path: { personId: profile.id }, body: toPersonChanges(values) };
    const outcome = await write.submit(request, { summary: values.name, media: [values.photo] }).catch(() => null);
    if (!outcome) return;
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('people.editTitle')}
      footer={
        <>
          <ErrorNotice error={write.error} />
          <Button label={t('common.save')} isLoading={write.isPending} onPress={handleSubmit(savePerson)} />
        </>
      }
    >
      <PersonFields control={control} kinds={listKinds(profile)} isDetailed />
    </Screen>
  );
}

export function EditPersonScreen({ route }: ScreenProps<'EditPerson'>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('people.editTitle')} query={useProfile(route.params.personId)} skeleton={<FormSkeleton />}>
      {(profile) => <EditPersonForm profile={profile} />}
    </QueryScreen>
  );
}
