import { screen, userEvent, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp, SERVER_URL } from '../../../../test/renderApp';

/** Unlocks the vault with an emailed code, then locks it. */
async function renderUsedVault() {
  const member = await createMember('Ann');
  const { accountToken, productIds } = (await member.api.get('/api/premium')).data;
  const purchase = await axios.post(`${SERVER_URL}/dev/store-purchases`, {
    productId: productIds.monthly,
    accountToken,
  });
  await member.api.post('/api/premium/purchases', { store: 'apple', token: purchase.data.token });
  const app = await renderApp({ member, route: 'Vault' });
  await pressButton('Unlock the vault');
  await pressButton('Email me a code');
  const codeField = await screen.findByLabelText('Six-digit code');
  const { data } = await axios.get(`${SERVER_URL}/dev/mail`);
  await userEvent.paste(codeField, data.items.findLast(({ to }) => to === member.email).text.match(/^\d{6}$/m)[0]);
  await pressButton('Confirm');
  await screen.findByText('Nothing in here yet');
  await waitFor(async () => expect(await app.services.secureStorage.getItem('vaultDeviceKey')).not.toBeNull());
  await pressButton('Lock');
  return app;
}

describe('VaultScreen', () => {
  it('renders no unlock button without premium or vault items', async () => {
    await renderApp({ member: await createMember('Ann'), route: 'Vault' });

    await screen.findByRole('button', { name: /Premium/ });
    expect(screen.queryByRole('button', { name: 'Open what you saved earlier' })).toBeNull();
  });

  it('unlocks with biometrics after the first unlock', async () => {
    const { services } = await renderUsedVault();
    services.system.authenticate.mockResolvedValue(true);

    await pressButton('Unlock the vault');

    expect(await screen.findByText('Nothing in here yet')).toBeOnTheScreen();
  });

  it('requires identity confirmation when biometrics fail', async () => {
    await renderUsedVault();

    await pressButton('Unlock the vault');

    expect(await screen.findByText('Confirm that it’s you')).toBeOnTheScreen();
  });

  it('clears its cached items when locked', async () => {
    const { runtime } = await renderUsedVault();

    await waitFor(() =>
      expect(runtime.queryClient.getQueryCache().findAll({ queryKey: ['listVaultItems'] })).toEqual([]),
    );
  });
});
