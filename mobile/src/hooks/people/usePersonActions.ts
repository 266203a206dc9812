import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { getCalledName } from '../../shared/names.generated';
import type { IconName } from '../../theme/icons';
import type { SheetAction } from '../sheetAction';
import { useAccount } from '../useSession';

const RELATIVE_ICONS = [
  ['parent', 'arrow-up'],
  ['child', 'arrow-down'],
  ['partner', 'heart'],
  ['sibling', 'users'],
] as const satisfies [string, IconName][];

/** Pushes `PersonProfile`, so that Back returns to the previous profile. */
export function useOpenProfile(): (personId: string) => void {
  const navigation = useNavigation();
  return (personId) => navigation.dispatch(StackActions.push('PersonProfile', { personId }));
}

export function useRelativeActions(personId: string): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return RELATIVE_ICONS.map(([relation, icon]) => ({
    label: t(`people.add.${relation}`),
    icon,
    tone: 'success',
    onPress: () => navigation.navigate('AddRelative', { personId, relation }),
  }));
}

/**
 * The action that invites someone to claim `person`: available to anyone for a placeholder, and to a guardian for a
 * child.
 */
export function useInviteAction(person: Schemas['Person']): SheetAction | false {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuardian = person.guardianIds.includes(useAccount().id);
  const canInvite = !person.isDeceased && (person.kind === 'placeholder' || (person.kind === 'child' && isGuardian));
  return (
    canInvite && {
      label: t('people.invitePerson', { name: getCalledName(person) }),
      description: person.kind === 'child' ? t('people.inviteChildHint') : undefined,
      icon: 'mail',
      onPress: () => navigation.navigate('Invite', { personId: person.id }),
    }
  );
}
