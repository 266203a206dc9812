import { screen, userEvent } from '@testing-library/react-native';
import axios from 'axios';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp, SERVER_URL } from '../../../../test/renderApp';

async function readMailCode(email) {
  const { data } = await axios.get(`${SERVER_URL}/dev/mail`);
  return data.items.findLast((mail) => mail.to === email).text.match(/^\d{6}$/m)[0];
}

async function submitCredentials(email, password) {
  await userEvent.paste(await screen.findByLabelText('Your email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

describe('signing in', () => {
  it('opens the family after a valid email code', async () => {
    const { email } = await createMember('Ann', { familyName: 'The Oaks' });
    await renderApp({ route: 'SignIn' });
    await userEvent.paste(await screen.findByLabelText('Your email'), email);
    await pressButton('Email me a code instead');

    await userEvent.paste(await screen.findByLabelText('Six-digit code'), await readMailCode(email));
    await pressButton('Continue');

    expect(await screen.findByText('The Oaks')).toBeOnTheScreen();
  });

  it('shows the error message of a rejected sign-in', async () => {
    await renderApp({ route: 'SignIn' });

    await submitCredentials('nobody@example.com', 'wrong password');

    expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
  });

  it('shows a retry message when the server is unreachable', async () => {
    const { runtime } = await renderApp({ route: 'SignIn' });
    runtime.api.http.defaults.adapter = () => Promise.reject(new axios.AxiosError('Network Error'));

    await submitCredentials('ann@example.com', 'any password');

    expect(await screen.findByText(/can’t reach Linden/)).toBeOnTheScreen();
  });
});

describe('signing up', () => {
  it('sends no request until the terms are accepted', async () => {
    await renderApp({ route: 'SignUp' });

    await pressButton('Create account');

    expect(await screen.findByText('Please agree to the terms to continue.')).toBeOnTheScreen();
  });
});

describe('changing the email', () => {
  it('accepts the code of a second mail', async () => {
    const member = await createMember('Ann');
    const email = `new-${member.email}`;
    await renderApp({ member, route: 'ChangeEmail' });
    await userEvent.paste(await screen.findByLabelText('New email'), email);
    await pressButton('Send the code');
    await pressButton('Email me a code');
    await userEvent.paste(await screen.findByLabelText('Six-digit code'), await readMailCode(member.email));
    await pressButton('Confirm');
    await pressButton('Send a new code');
    await screen.findByText('A new email is on its way.');

    await userEvent.paste(screen.getByLabelText('Six-digit code'), await readMailCode(email));
    await pressButton('Change email');

    expect(await screen.findByText('Your email is changed.')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('warns about a queued write', async () => {
    const member = await createMember('Ann');
    const { services, runtime } = await renderApp({ member, route: 'Settings' });
    services.network.setOnline(false);
    runtime.writeQueue.enqueue({
      operationId: 'updatePerson',
      request: { path: { personId: member.personId }, body: { bio: 'Sails' } },
      files: [],
      summary: '',
    });

    await pressButton('Sign out');

    expect(await screen.findByText(/1 item hasn’t been sent yet/)).toBeOnTheScreen();
  });

  it('removes sessionToken from secureStorage', async () => {
    const { services, runtime } = await renderApp({ member: await createMember('Ann'), route: 'You' });
    await screen.findByText('Ann');

    await runtime.signOut();

    expect(await services.secureStorage.getItem('sessionToken')).toBeNull();
  });

  it('removes queryCache from cacheStorage', async () => {
    const { services, runtime } = await renderApp({ member: await createMember('Ann'), route: 'You' });
    await screen.findByText('Ann');

    await runtime.signOut();

    expect(await services.cacheStorage.getItem('queryCache')).toBeNull();
  });
});
