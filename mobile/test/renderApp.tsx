import { randomUUID } from 'node:crypto';
import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { AppProviders } from '../src/AppProviders';
import { AppNavigation } from '../src/navigation/AppNavigation';
import { createRuntime } from '../src/runtime';
import { createFakeServices } from './fakeServices';

export const SERVER_URL = process.env.TEST_SERVER_URL;

/** Creates a member on the test server. `member.api` is an axios client that is signed in as them. */
export async function createMember(name, profile = {}) {
  const email = `${randomUUID()}@example.com`;
  const { data: user } = await axios.post(`${SERVER_URL}/dev/users`, { name, email, ...profile });
  const api = axios.create({ baseURL: SERVER_URL, headers: { authorization: `Bearer ${user.token}` } });
  return { ...user, name, email, api, familyPath: `/api/families/${user.familyId}` };
}

/** Renders the whole app against the test server, signed in as `member` if given, and opens `route`. */
export async function renderApp({ member, route, params, services = createFakeServices() } = {}) {
  const runtime = createRuntime(services, SERVER_URL);
  // Cache collection timers would keep Jest's worker alive.
  runtime.queryClient.setQueryDefaults([], { gcTime: Infinity });
  runtime.queryClient.setDefaultOptions({
    ...runtime.queryClient.getDefaultOptions(),
    mutations: { networkMode: 'always', gcTime: Infinity },
  });
  await runtime.restore();
  if (member) await runtime.signIn(member.token);

  const navigationRef = createNavigationContainerRef();
  const view = render(
    <AppProviders runtime={runtime}>
      <AppNavigation ref={navigationRef} />
    </AppProviders>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) act(() => navigationRef.navigate(route, params));
  return { ...view, services, runtime, navigationRef };
}

/** Resolves once the socket has connected and the refetches that follow it have finished. */
export async function waitUntilSynchronized(runtime) {
  await waitFor(() => expect(runtime.socket.connected).toBe(true));
  const isSettled = ({ state }) => !state.isInvalidated && state.fetchStatus === 'idle';
  await waitFor(() =>
    expect(runtime.queryClient.getQueryCache().findAll({ type: 'active' }).every(isSettled)).toBe(true),
  );
}
