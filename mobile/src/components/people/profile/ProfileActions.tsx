import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { useInviteAction } from '../../../hooks/people/usePersonActions';
import { useBlocking } from '../../../hooks/settings/useBlocking';
import { getCalledName } from '../../../shared/names.generated';
import { useIsScreenShort } from '../../../theme';
import { Button, ListGroup, ListRow, Notice } from '../../ui';

/** The primary action for `profile`: message a member, or invite a person without an account. */
export function ProfileActions({ profile }: { profile: Schemas['Profile'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isBlocked } = useBlocking();
  const isScreenShort = useIsScreenShort();
  const inviteAction = useInviteAction(profile);
  const { userId, kind, relation } = profile;
  const name = getCalledName(profile);

  if (inviteAction) {
    const { label, description, icon, onPress } = inviteAction;
    return (
      <ListGroup>
        <ListRow title={label} subtitle={description} icon={icon} onPress={onPress} />
      </ListGroup>
    );
  }
  if (kind !== 'member' || relation === 'self') return null;
  if (userId === null) return <Notice message={t('people.profile.hasLeft', { name })} />;
  if (isBlocked(userId)) return <Notice icon="slash" message={t('people.profile.isBlocked', { name })} />;
  return (
    <Button
      label={isScreenShort ? t('people.profile.sendMessage') : t('people.profile.message', { name })}
      accessibilityLabel={t('people.profile.message', { name })}
      icon="message-circle"
      onPress={() => navigation.navigate('Conversation', { userId })}
    />
  );
}
