import { act, screen } from '@testing-library/react-native';
import { createMember, renderApp } from '../../../../test/renderApp';

async function openSettings(usedGigabytes) {
  const { runtime, navigationRef } = await renderApp({ member: await createMember('Ann') });
  const { call } = runtime.api;
  jest.spyOn(runtime.api, 'call').mockImplementation(async (operationId, ...rest) => {
    const response = await call(operationId, ...rest);
    return operationId === 'getFamilyStorage' ? { ...response, usedGigabytes } : response;
  });
  act(() => navigationRef.navigate('FamilySettings'));
}

describe('StorageCard', () => {
  it.each([
    [0, 'Less than 1 GB of 100 GB used'],
    [12, '12 GB of 100 GB used'],
    [89, /^Photos, videos and recordings/],
    [90, /nearly full/],
  ])('with usedGigabytes %i of 100 shows %s', async (usedGigabytes, expected) => {
    await openSettings(usedGigabytes);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});
