import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { PersonFields } from '../../components/people/PersonFields';
import { FormScreen } from '../../components/shared/FormScreen';
import { FormSkeleton, QueryScreen } from '../../components/ui';
import { useEditPerson, useProfile } from '../../hooks/people/usePeople';
import { buildPersonChanges, usePersonForm } from '../../hooks/people/usePersonForm';
import type { ScreenProps } from '../../navigation/routes';
import { getCalledName } from '../../shared/names.generated';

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
  const form = usePersonForm(profile);
  const edit = useEditPerson(profile.id, buildPersonChanges(form.getValues()));
  const losesGuardians =
    useWatch({ control: form.control, name: 'kind' }) === 'placeholder' && profile.guardianIds.length > 0;

  return (
    <FormScreen
      title={t('people.editTitle')}
      submitLabel={t(losesGuardians ? 'people.form.makePlaceholder' : 'common.save')}
      form={form}
      onSubmit={(values) => edit.save(buildPersonChanges(values), { summary: values.name, media: [values.photo] })}
      onSaved={() => navigation.goBack()}
    >
      <PersonFields
        control={form.control}
        kinds={listKinds(profile)}
        kindWarning={losesGuardians ? t('people.form.placeholderWarning', { name: getCalledName(profile) }) : undefined}
        isDetailed
      />
    </FormScreen>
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
