import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { useInviteAction, useRelativeActions } from '../../../hooks/people/usePersonActions';
import { useMembership } from '../../../hooks/useSession';
import { ActionSheet } from '../../ui';
import { Avatar } from '../Avatar';

interface PersonSheetProps {
  person: Schemas['Person'];
  onFocus(personId: string): void;
  onClose(): void;
}

/** The action sheet of the pressed tree card's `person`. */
export function PersonSheet({ person, onFocus, onClose }: PersonSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const relativeActions = useRelativeActions(person.id);
  const inviteAction = useInviteAction(person);
  return (
    <ActionSheet
      isOpen
      title={person.name}
      onClose={onClose}
      actions={[
        {
          label: t('people.viewProfile'),
          icon: 'user',
          leading: <Avatar person={person} />,
          onPress: () => navigation.navigate('PersonProfile', { personId: person.id }),
        },
        ...(person.kind === 'pet' ? [] : relativeActions),
        inviteAction,
        { label: t('people.tree.centerHere'), icon: 'crosshair', tone: 'neutral', onPress: () => onFocus(person.id) },
      ]}
    />
  );
}

export function AddToTreeSheet(props: { isOpen: boolean; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const relativeActions = useRelativeActions(useMembership().personId);
  return (
    <ActionSheet
      {...props}
      title={t('people.tree.addTitle')}
      actions={[
        { label: t('people.inviteRelative'), icon: 'mail', onPress: () => navigation.navigate('Invite') },
        ...relativeActions,
        {
          label: t('people.add.pet'),
          icon: 'paw',
          tone: 'accent',
          onPress: () => navigation.navigate('NewProfile', { kind: 'pet' }),
        },
        {
          label: t('gedcom.entry'),
          icon: 'file-text',
          onPress: () => navigation.navigate('GedcomImport'),
        },
      ]}
    />
  );
}
