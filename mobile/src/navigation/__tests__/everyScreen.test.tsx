import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { loadDemoRouteParams } from '../../../test/demoRoutes';
import { createMember, renderApp, SERVER_URL } from '../../../test/renderApp';
import { SIGNED_OUT_SCREENS } from '../entryScreens';
import { FEATURES } from '../features';

const TABS = ['Home', 'Tree', 'Calendar', 'Stories', 'Messages'];
const FAMILY_ROUTES = FEATURES.flatMap(({ screens }) => Object.keys(screens));

async function loadDemo() {
  const { data: emma } = await axios.post(`${SERVER_URL}/dev/sessions`, { email: 'emma@example.com' });
  const api = axios.create({ baseURL: SERVER_URL, headers: { authorization: `Bearer ${emma.token}` } });
  api.interceptors.response.use((response) => response.data);
  return { emma, getParams: await loadDemoRouteParams({ ...emma, api }) };
}

async function expectRendered(routeName, options) {
  const { services, runtime, navigationRef } = await renderApp(options);

  await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

  expect(services.crashReporter.recordError).not.toHaveBeenCalled();
  expect(navigationRef.getCurrentRoute().name).toBe(routeName);
  expect(screen.queryByText(/That didn’t load|This isn’t here any more|\{\{/)).toBeNull();
}

describe('every screen renders', () => {
  let demo;
  beforeAll(async () => {
    demo = await loadDemo();
  });

  it.each(TABS)('the %s tab, with the demo family', (tab) =>
    expectRendered(tab, { member: demo.emma, route: 'Tabs', params: { screen: tab } }),
  );

  it.each(TABS)('the %s tab, for a new family', async (tab) =>
    expectRendered(tab, { member: await createMember('Ann'), route: 'Tabs', params: { screen: tab } }),
  );

  it.each(FAMILY_ROUTES)('%s', (route) =>
    expectRendered(route, { member: demo.emma, route, params: demo.getParams(route) }),
  );

  it.each(Object.keys(SIGNED_OUT_SCREENS))('%s, signed out', (route) =>
    expectRendered(route, { route, params: demo.getParams(route) }),
  );

  it('Onboarding', async () => {
    const ann = await createMember('Ann');
    await ann.api.delete(`${ann.familyPath}/members/${ann.userId}`);

    await expectRendered('Onboarding', { member: ann });
  });
});
