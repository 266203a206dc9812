import { act, screen, userEvent } from '@testing-library/react-native';
import { createFakeServices } from '../../../../test/fakeServices';
import { createMember, renderApp } from '../../../../test/renderApp';

const SUBSCRIBE_BUTTON = { name: 'Subscribe for $39.99 a year' };

async function openPaywall(billing = {}) {
  const services = createFakeServices();
  Object.assign(services.billing, billing);
  const member = await createMember('Ann');
  await renderApp({ member, services, route: 'Premium' });
  await screen.findByRole('button', SUBSCRIBE_BUTTON);
  return { member, services };
}

async function createStorePurchase(member, services) {
  const { data } = await member.api.get('/api/premium');
  await services.billing.purchase(data.productIds.yearly, data.accountToken);
}

describe('PremiumScreen', () => {
  it('shows premium after a purchase', async () => {
    await openPaywall();

    await userEvent.press(screen.getByRole('button', SUBSCRIBE_BUTTON));

    expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
  });

  it('renders no manage button without a subscription', async () => {
    const manage = { name: /^Manage your subscription/ };
    await openPaywall();
    expect(screen.queryByRole('button', manage)).toBeNull();
  });

  it('renders the manage button after a purchase', async () => {
    const manage = { name: /^Manage your subscription/ };
    await openPaywall();

    await userEvent.press(screen.getByRole('button', SUBSCRIBE_BUTTON));

    expect(await screen.findByRole('button', manage)).toBeOnTheScreen();
  });

  it('does not finish a purchase that the server rejects', async () => {
    const finish = jest.fn();
    await openPaywall({ purchase: async () => ({ token: 'unknown', finish }) });

    await userEvent.press(screen.getByRole('button', SUBSCRIBE_BUTTON));

    expect(await screen.findByText(/The store didn’t confirm this purchase/)).toBeOnTheScreen();
    expect(finish).not.toHaveBeenCalled();
  });

  it('shows a notice for a pending purchase', async () => {
    await openPaywall({ purchase: async () => 'pending' });

    await userEvent.press(screen.getByRole('button', SUBSCRIBE_BUTTON));

    expect(await screen.findByText(/The store is still confirming/)).toBeOnTheScreen();
  });

  it('restores an earlier purchase', async () => {
    const { member, services } = await openPaywall();
    await createStorePurchase(member, services);

    await userEvent.press(screen.getByRole('button', { name: /^Restore a purchase/ }));

    expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
  });

  it('redeems an unfinished purchase at launch', async () => {
    const services = createFakeServices();
    const member = await createMember('Ann');
    await createStorePurchase(member, services);

    await renderApp({ member, services, route: 'Premium' });

    expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
  });

  describe('with playSuspension "onHold"', () => {
    async function openSuspendedPaywall() {
      const services = createFakeServices();
      Object.assign(services.billing, {
        store: 'google',
        fetchPrices: jest.fn(),
        openManagement: jest.fn(async () => undefined),
      });
      const { runtime, navigationRef } = await renderApp({ member: await createMember('Ann'), services });
      const { call } = runtime.api;
      // The dev server has no Google Play stand-in.
      runtime.api.call = async (operationId, ...parameters) => {
        const response = await call(operationId, ...parameters);
        if (operationId !== 'getPremium') return response;
        return { ...response, availableStores: ['google'], playSuspension: 'onHold' };
      };
      act(() => navigationRef.navigate('Premium'));
      return { services, fixButton: await screen.findByRole('button', { name: 'Fix payment' }) };
    }

    it('loads no plans', async () => {
      const { services } = await openSuspendedPaywall();

      expect(services.billing.fetchPrices).not.toHaveBeenCalled();
    });

    it('opens Google Play from "Fix payment"', async () => {
      const { services, fixButton } = await openSuspendedPaywall();

      await userEvent.press(fixButton);

      expect(services.billing.openManagement).toHaveBeenCalled();
    });
  });
});
