import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ParentFields } from '../../components/people/ParentFields';
import { PersonFields } from '../../components/people/PersonFields';
import { FormScreen } from '../../components/shared/FormScreen';
import { Notice } from '../../components/ui';
import { useParentChoices } from '../../hooks/people/useParentChoices';
import { useAddRelative, useCreatePerson } from '../../hooks/people/usePeople';
import { buildPersonInput, usePersonForm, type PersonFormValues } from '../../hooks/people/usePersonForm';
import { useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import type { WriteOutcome } from '../../sync/writeQueue';

export function NewProfileScreen({ route, navigation }: ScreenProps<'NewProfile'>): ReactNode {
  const { t } = useTranslation();
  const { kind } = route.params;
  const { familyId } = useMembership();
  const form = usePersonForm({ kind });
  const parents = useParentChoices(kind === 'child');
  const creation = useCreatePerson();
  const addition = useAddRelative();

  function createProfile(values: PersonFormValues): Promise<WriteOutcome> {
    const details = { summary: values.name, media: [values.photo] };
    const relative = buildPersonInput(values);
    const [personId, ...parentPersonIds] = parents.listSelectedIds('parent');
    return personId
      ? addition.submit({ path: { personId }, body: { relation: 'child', relative, parentPersonIds } }, details)
      : creation.submit({ path: { familyId }, body: relative }, details);
  }

  return (
    <FormScreen
      title={t(`people.add.${kind}`)}
      submitLabel={t('people.createProfile')}
      form={form}
      onSubmit={createProfile}
      onSaved={({ createdId }) => navigation.replace('PersonProfile', { personId: createdId })}
    >
      <Notice icon="shield" message={t('people.guardians.creatorNotice')} />
      <PersonFields control={form.control} isDetailed />
      {kind === 'child' && <ParentFields choices={parents} />}
    </FormScreen>
  );
}
