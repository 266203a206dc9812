import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/people/Avatar';
import { FormIntro } from '../../components/shared/FormIntro';
import { Button, Card, FormTextField, ListGroup, ListRow, Screen, SectionHeading } from '../../components/ui';
import { useReceivedInvites, useReceiveInvite } from '../../hooks/invites/useInvites';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { selectMembership } from '../../stores/sessionStore';
import { findInviteToken } from '../../utils/links';

export function JoinFamilyScreen({ navigation }: ScreenProps<'JoinFamily'>): ReactNode {
  const { t } = useTranslation();
  const receiveInvite = useReceiveInvite();
  const receivedInvites = useReceivedInvites();
  const isSignedIn = useSession((session) => session.account !== null);
  const hasFamily = useSession((session) => selectMembership(session) !== undefined);
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { link: '' } });

  const submitLink = handleSubmit(({ link }) => {
    const token = findInviteToken(link) ?? '';
    receiveInvite(token);
    if (isSignedIn) navigation.goBack();
    else navigation.replace('InviteWelcome', { token });
  });

  async function pasteLink(): Promise<void> {
    setValue('link', await Clipboard.getStringAsync());
    await submitLink();
  }

  return (
    <Screen footer={<Button label={t('accounts.continue')} onPress={submitLink} />}>
      <FormIntro icon="link" title={t('invites.join.title')} message={t('invites.join.message')} />
      <Card>
        <FormTextField
          control={control}
          name="link"
          label={t('invites.join.label')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          validate={(text) => findInviteToken(text) !== undefined || t('invites.join.invalid')}
          onSubmitEditing={submitLink}
        />
        <Button label={t('invites.join.paste')} icon="clipboard" variant="secondary" onPress={pasteLink} />
      </Card>
      {!isSignedIn && (
        <Button label={t('invites.join.byEmail')} variant="text" onPress={() => navigation.navigate('SignUp')} />
      )}
      {hasFamily && receivedInvites.length > 0 && (
        <>
          <SectionHeading title={t('invites.join.received')} />
          <ListGroup>
            {receivedInvites.map((invite) => (
              <ListRow
                key={invite.id}
                title={invite.familyName}
                subtitle={t('invites.accept.from', invite)}
                leading={<Avatar person={{ name: invite.inviterName, photo: invite.inviterPhoto }} />}
                onPress={() => navigation.navigate('AcceptInvite', { inviteId: invite.id })}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
