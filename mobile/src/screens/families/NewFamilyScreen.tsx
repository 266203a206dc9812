import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FamilyNameField } from '../../components/families/FamilyNameField';
import { FormIntro } from '../../components/shared/FormIntro';
import { Button, Card, ErrorNotice, Screen } from '../../components/ui';
import { useEnterFamily } from '../../hooks/families/useFamilies';

export function NewFamilyScreen(): ReactNode {
  const { t } = useTranslation();
  const enterFamily = useEnterFamily();
  const { control, handleSubmit } = useForm({ defaultValues: { familyName: '' } });
  const submitForm = handleSubmit((destination) => enterFamily.mutate({ destination }));

  return (
    <Screen footer={<Button label={t('families.create')} isLoading={enterFamily.isPending} onPress={submitForm} />}>
      <FormIntro icon="users" title={t('families.newFamily.title')} message={t('families.newFamily.message')} />
      <Card>
        <FamilyNameField control={control} name="familyName" />
        <ErrorNotice error={enterFamily.error} />
      </Card>
    </Screen>
  );
}
