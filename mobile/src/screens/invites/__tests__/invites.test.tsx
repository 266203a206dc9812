import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp } from '../../../../test/renderApp';

const chooseChild = async () => userEvent.press(await screen.findByRole('radio', { name: 'Child' }));

describe('inviting', () => {
  it('requires a relation before creating a link', async () => {
    await renderApp({ member: await createMember('Ann'), route: 'Invite' });

    await pressButton('Send by text');

    expect(await screen.findByText('Choose how they’re related to you first.')).toBeOnTheScreen();
  });

  it('shows an error when the invitee is already a member', async () => {
    const ann = await createMember('Ann');
    const ben = await createMember('Ben', { familyId: ann.familyId });
    await renderApp({ member: ann, route: 'Invite' });

    await chooseChild();
    await userEvent.paste(await screen.findByLabelText('Their email'), ben.email);
    await pressButton('Send invite');

    expect(await screen.findByText(/already a member/)).toBeOnTheScreen();
  });

  it('passes the invite URL to shareText', async () => {
    const { services } = await renderApp({ member: await createMember('Ann'), route: 'Invite' });
    await chooseChild();

    await pressButton('Send by text');

    await waitFor(() => expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('/invite/')));
  });

  it('offers no acceptance of an invite to the member’s own family', async () => {
    const ann = await createMember('Ann', { familyName: 'The Elms' });
    const { data: invite } = await ann.api.post(`${ann.familyPath}/invites`, { relationType: 'partner' });

    await renderApp({ member: ann, route: 'AcceptInvite', params: { token: invite.url.split('/').at(-1) } });

    expect(await screen.findByText('You’re already in The Elms')).toBeOnTheScreen();
  });

  it('asks whether an invited partner is a parent of the invited child', async () => {
    const ann = await createMember('Ann');
    await ann.api.post(`${ann.familyPath}/invites`, { relationType: 'partner', email: 'sam@example.com' });
    await renderApp({ member: ann, route: 'Invite' });

    await chooseChild();

    expect(await screen.findByRole('checkbox', { name: 'sam@example.com', checked: true })).toBeOnTheScreen();
  });

  it('fills the onboarding form from the card that an invite hands over', async () => {
    const [ann, ida] = [await createMember('Ann'), await createMember('Ida')];
    await ida.api.delete(`${ida.familyPath}/members/${ida.userId}`);
    const details = { name: 'Ida Holm', kind: 'placeholder', birthDate: '1960' };
    const { data: card } = await ann.api.post(`${ann.familyPath}/people`, details);
    await ann.api.post(`${ann.familyPath}/invites`, {
      email: ida.email,
      relationType: 'self',
      relatedPersonId: card.id,
    });

    await renderApp({ member: ida });

    expect(await screen.findByDisplayValue('Ida Holm')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('1960')).toBeOnTheScreen();
  });

  it('prompts for another link after an invalid one', async () => {
    await renderApp({ member: await createMember('Ann'), route: 'AcceptInvite', params: { token: 'unknown' } });

    await pressButton('Use another link');

    expect(await screen.findByLabelText('Invite link')).toBeOnTheScreen();
  });

  it('joins a second family from a pasted message', async () => {
    const ben = await createMember('Ben', { familyName: 'The Elms' });
    const { data: invite } = await ben.api.post(`${ben.familyPath}/invites`, { relationType: 'partner' });
    await renderApp({ member: await createMember('Ann'), route: 'JoinFamily' });
    await userEvent.paste(await screen.findByLabelText('Invite link'), `Join us: ${invite.url}.`);
    await pressButton('Continue');

    await pressButton('Accept invite');

    expect(await screen.findByRole('button', { name: 'The Elms, switch family' })).toBeOnTheScreen();
  });
});
