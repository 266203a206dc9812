import { screen, userEvent } from '@testing-library/react-native';
import { createFakeServices } from '../../../../test/fakeServices';
import { createMember, renderApp } from '../../../../test/renderApp';

const SUBSCRIBE = { name: 'Subscribe for $39.99 a year' };

async function openPaywall(billing = {}) {
  const services = createFakeServices();
  Object.assign(services.billing, billing);
  const member = await createMember('Ann');
  await renderApp({ member, services, route: 'Premium' });
  await screen.findByRole('button', SUBSCRIBE);
  return { member, services };
}

async function buyOutsideTheApp(member, services) {
  const { data } = await member.api.get('/api/premium');
  await services.billing.purchase(data.productIds.yearly, data.accountToken);
}

describe('PremiumScreen', () => {
  it('shows premium after a purchase', async () => {
    await openPaywall();

    await userEvent.press(screen.getByRole('button', SUBSCRIBE));

    expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
  });

  it('offers to manage a subscription only once there is one', async () => {
    const manage = { name: /^Manage your subscription/ };
    await openPaywall();
    expect(screen.queryByRole('button', manage)).toBeNull();

    await userEvent.press(screen.getByRole('button', SUBSCRIBE));

    expect(await screen.findByRole('button', manage)).toBeOnTheScreen();
  });

  it('does not finish a purchase that the server refuses', async () => {
    const finish = jest.fn();
    await openPaywall({ purchase: async () => ({ token: 'unknown', finish }) });

    await userEvent.press(screen.getByRole('button', SUBSCRIBE));

    expect(await screen.findByText(/The store didn’t confirm this purchase/)).toBeOnTheScreen();
    expect(finish).not.toHaveBeenCalled();
  });

  it('explains a purchase that waits for approval', async () => {
    await openPaywall({ purchase: async () => 'pending' });

    await userEvent.press(screen.getByRole('button', SUBSCRIBE));

    expect(await screen.findByText(/The store is still confirming/)).toBeOnTheScreen();
  });

  it('restores an earlier purchase', async () => {
    const { member, services } = await openPaywall();
    await buyOutsideTheApp(member, services);

    await userEvent.press(screen.getByRole('button', { name: /^Restore a purchase/ }));

    expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
  });

  it('passes on an unfinished purchase at launch', async () => {
    const services = createFakeServices();
    const member = await createMember('Ann');
    await buyOutsideTheApp(member, services);

    await renderApp({ member, services, route: 'Premium' });

    expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
  });
});
