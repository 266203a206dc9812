import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonFields } from '../../components/people/PersonFields';
import { FormScreen } from '../../components/shared/FormScreen';
import { Notice } from '../../components/ui';
import { usePeopleWrite } from '../../hooks/people/usePeople';
import { buildPersonInput, usePersonForm } from '../../hooks/people/usePersonForm';
import { useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

export function NewProfileScreen({ route, navigation }: ScreenProps<'NewProfile'>): ReactNode {
  const { t } = useTranslation();
  const { kind } = route.params;
  const { familyId } = useMembership();
  const form = usePersonForm({ kind });
  const write = usePeopleWrite('createPerson');

  return (
    <FormScreen
      title={t(`people.add.${kind}`)}
      submitLabel={t('people.createProfile')}
      form={form}
      onSubmit={(values) =>
        write.submit(
          { path: { familyId }, body: buildPersonInput(values) },
          { summary: values.name, media: [values.photo] },
        )
      }
      onSaved={(outcome) =>
        outcome.status === 'sent'
          ? navigation.replace('PersonProfile', { personId: outcome.createdId })
          : navigation.goBack()
      }
    >
      <Notice icon="shield" message={t('people.guardians.creatorNotice')} />
      <PersonFields control={form.control} isDetailed />
    </FormScreen>
  );
}
