import { useEffect, useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { LocalFile } from '../../api/upload';
import { FamilyNameField } from '../../components/families/FamilyNameField';
import { RemovalNotice } from '../../components/families/RemovalNotice';
import { PhotoField } from '../../components/media/PhotoField';
import { Avatar } from '../../components/people/Avatar';
import { FormIntro } from '../../components/shared/FormIntro';
import {
  Button,
  Card,
  ErrorNotice,
  FormTextField,
  describeDateProblem,
  ListGroup,
  ListRow,
  Notice,
  PartialDateField,
  Row,
  Screen,
} from '../../components/ui';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useEnterFamily } from '../../hooks/families/useFamilies';
import { useOnboardingInvite } from '../../hooks/invites/useOnboardingInvite';
import type { ScreenProps } from '../../navigation/routes';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const { t } = useTranslation();
  const enterFamily = useEnterFamily();
  const signOut = useSignOut();
  const { invite, inviteError, declineInvite } = useOnboardingInvite();
  // Undefined keeps the photo of the card that the invite hands over.
  const [photo, setPhoto] = useState<LocalFile | null>();
  const { control, handleSubmit, formState, getValues, setValue } = useForm({
    defaultValues: { name: '', birthDate: null as string | null, familyName: '' },
    shouldUnregister: true,
  });

  const { inviteeName, inviteeBirthDate = null, inviteePhoto = null } = invite ?? {};
  useEffect(() => {
    if (inviteeName && !getValues('name')) setValue('name', inviteeName);
  }, [inviteeName, getValues, setValue]);

  const submitForm = handleSubmit(({ name, birthDate, familyName }) =>
    enterFamily.mutate({
      destination: invite ? { invite: invite.reference } : { familyName },
      profile: { name, birthDate, photo },
    }),
  );

  const footer = (
    <>
      {Object.keys(formState.errors).length > 0 && (
        <Notice tone="danger" icon="alert-circle" message={t('common.checkFields')} />
      )}
      <ErrorNotice error={enterFamily.error} />
      <Button
        label={invite ? t('families.onboarding.join', invite) : t('families.create')}
        isLoading={enterFamily.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen header={null} footer={footer}>
      <RemovalNotice />
      <FormIntro title={t('families.onboarding.title')} message={t('families.onboarding.message')} />
      <ErrorNotice error={inviteError} />
      <Card>
        <PhotoField
          label={t('families.onboarding.photo')}
          shape="circle"
          value={photo === undefined ? inviteePhoto : photo}
          onChange={setPhoto}
        />
        <FormTextField
          control={control}
          name="name"
          label={t('families.onboarding.name')}
          autoComplete="name"
          autoCapitalize="words"
          isRequired
          limit={LIMITS.nameLength}
        />
        <Controller
          control={control}
          name="birthDate"
          rules={{ validate: (date) => describeDateProblem(t, date) }}
          render={({ field, fieldState }) => (
            <PartialDateField
              key={inviteeBirthDate}
              label={t('families.onboarding.birthDate')}
              hint={t('families.onboarding.birthDateHint')}
              value={field.value ?? inviteeBirthDate}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Card>
      {invite ? (
        <>
          <ListGroup>
            <ListRow
              title={invite.familyName}
              subtitle={t('invites.accept.message', invite)}
              leading={<Avatar person={{ name: invite.inviterName, photo: invite.inviterPhoto }} />}
            />
          </ListGroup>
          <Button label={t('families.onboarding.startInstead')} variant="text" size="small" onPress={declineInvite} />
        </>
      ) : (
        <>
          <Card>
            <FamilyNameField control={control} name="familyName" />
          </Card>
          <Button
            label={t('accounts.welcome.haveInvite')}
            variant="text"
            size="small"
            onPress={() => navigation.navigate('JoinFamily')}
          />
        </>
      )}
      <Row justify="center" wrap>
        <Button label={t('accounts.signOut.action')} variant="text" size="small" onPress={signOut} />
        <Button
          label={t('accounts.deletion.title')}
          variant="text"
          size="small"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Row>
    </Screen>
  );
}
