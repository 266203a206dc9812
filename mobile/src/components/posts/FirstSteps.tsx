import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useTree } from '../../hooks/people/useTree';
import { useMembership } from '../../hooks/useSession';
import { ListGroup, ListRow, SectionHeading, Tag } from '../ui';

/** What a new family does first. Renders nothing once every step is done. */
export function FirstSteps({ hasSharedPhoto }: { hasSharedPhoto: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { personId } = useMembership();
  const { members } = useDirectory();
  const tree = useTree().data;
  if (!tree) return null;

  const steps = [
    {
      name: 'invite',
      icon: 'user-plus',
      tone: 'primary',
      isDone: members.length > 1,
      open: () => navigation.navigate('Invite'),
    },
    {
      name: 'parents',
      icon: 'users',
      tone: 'accent',
      isDone: tree.relationships.some(({ type, toPersonId }) => type === 'parent' && toPersonId === personId),
      open: () => navigation.navigate('AddRelative', { personId, relation: 'parent' }),
    },
    {
      name: 'photo',
      icon: 'camera',
      tone: 'celebration',
      isDone: hasSharedPhoto,
      open: () => navigation.navigate('Composer'),
    },
  ] as const;
  if (steps.every((step) => step.isDone)) return null;

  return (
    <>
      <SectionHeading title={t('posts.firstSteps.title')} />
      <ListGroup>
        {steps.map(({ name, icon, tone, isDone, open }) => (
          <ListRow
            key={name}
            title={t(`posts.firstSteps.${name}`)}
            subtitle={isDone ? undefined : t(`posts.firstSteps.${name}Hint`)}
            icon={icon}
            tone={tone}
            trailing={isDone ? <Tag icon="check" tone="success" label={t('common.done')} /> : undefined}
            onPress={open}
          />
        ))}
      </ListGroup>
    </>
  );
}
