import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/people/Avatar';
import { PeoplePicker } from '../../components/people/PeoplePicker';
import { FormIntro } from '../../components/shared/FormIntro';
import {
  Button,
  ListGroup,
  ListRow,
  ListSkeleton,
  QueryView,
  Screen,
  SectionHeading,
  SwitchRow,
} from '../../components/ui';
import { useUpdateAccount } from '../../hooks/accounts/useUpdateAccount';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useBlocking } from '../../hooks/settings/useBlocking';
import { useAccount } from '../../hooks/useSession';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const { members, findPerson } = useDirectory();
  const { blocks, isBlocked, blockPerson, unblockPerson } = useBlocking();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function blockPickedMember([personId]: string[]): void {
    const person = findPerson(personId);
    if (person) void blockPerson(person);
  }

  return (
    <Screen title={t('settings.privacy.title')}>
      <FormIntro icon="shield" title={t('settings.privacy.heading')} message={t('settings.privacy.intro')} />
      <ListGroup>
        <SwitchRow
          icon="at-sign"
          title={t('settings.privacy.discoverable')}
          subtitle={t('settings.privacy.discoverableHint')}
          value={account.discoverableByEmail}
          onChange={(discoverableByEmail) => updateAccount({ discoverableByEmail })}
        />
      </ListGroup>
      <SectionHeading title={t('settings.privacy.blocked')} />
      <QueryView isCompact query={blocks} skeleton={<ListSkeleton rowCount={1} />}>
        {({ items }) => (
          <ListGroup>
            {items.map((block) => (
              <ListRow
                key={block.userId}
                title={block.name}
                leading={<Avatar person={block} />}
                action={
                  <Button
                    label={t('settings.privacy.unblock')}
                    accessibilityLabel={t('settings.privacy.unblockLabel', block)}
                    variant="secondary"
                    size="small"
                    onPress={() => unblockPerson(block)}
                  />
                }
              />
            ))}
            <ListRow
              title={t('settings.privacy.blockMember')}
              subtitle={items.length === 0 ? t('settings.privacy.noneBlocked') : undefined}
              icon="slash"
              tone="neutral"
              onPress={() => setIsPickerOpen(true)}
            />
          </ListGroup>
        )}
      </QueryView>
      <PeoplePicker
        title={t('settings.privacy.blockMember')}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        isSingleChoice
        people={members.filter(({ userId }) => userId !== account.id && !isBlocked(userId))}
        selectedIds={[]}
        onChange={blockPickedMember}
      />
    </Screen>
  );
}
