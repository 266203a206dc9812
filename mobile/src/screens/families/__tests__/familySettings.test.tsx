import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp } from '../../../../test/renderApp';

async function openAsAdmin({ hasSecondAdmin }) {
  const ann = await createMember('Ann');
  const ben = await createMember('Ben', { familyId: ann.familyId });
  if (hasSecondAdmin) await ann.api.patch(`${ann.familyPath}/members/${ben.userId}`, { isAdmin: true });
  await renderApp({ member: ann, route: 'FamilySettings' });
  await screen.findByText('2 members');
  return ann;
}

describe('the only admin', () => {
  it('has no action to remove their own admin role', async () => {
    await openAsAdmin({ hasSecondAdmin: false });

    await pressButton('Ann, you');

    expect(await screen.findByRole('button', { name: 'View profile' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove as admin' })).toBeNull();
  });

  it('is told to appoint another admin before any confirmation of leaving', async () => {
    await openAsAdmin({ hasSecondAdmin: false });

    await pressButton('Leave this family');

    expect(await screen.findByText(/Make someone else an admin first/)).toBeOnTheScreen();
  });
});

describe('one of two admins', () => {
  it('has an action to remove their own admin role', async () => {
    await openAsAdmin({ hasSecondAdmin: true });

    await pressButton('Ann, you');

    expect(await screen.findByRole('button', { name: 'Remove as admin' })).toBeOnTheScreen();
  });

  it('is asked to confirm leaving', async () => {
    await openAsAdmin({ hasSecondAdmin: true });

    await pressButton('Leave this family');

    expect(await screen.findByText(/^You lose access at once/)).toBeOnTheScreen();
  });
});

it('renames the family', async () => {
  const ann = await openAsAdmin({ hasSecondAdmin: false });

  await userEvent.paste(screen.getByLabelText('Name of your family'), 'The Oaks');
  await pressButton('Save name');

  await screen.findByText('The family has its new name.');
  expect((await ann.api.get('/api/account')).data.memberships[0].familyName).toBe('The Oaks');
});
