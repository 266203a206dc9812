import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp } from '../../../../test/renderApp';
import { ApiError } from '../../../api/errors';

/** Opens `PostDetail` with an empty query cache, while `listPeople` rejects. */
async function openPostWithoutPeople() {
  const ann = await createMember('Ann');
  const ben = await createMember('Ben', { familyId: ann.familyId });
  const { data: post } = await ben.api.post(`${ben.familyPath}/posts`, { text: 'Hello', audience: 'all' });
  const { runtime, navigationRef } = await renderApp({ member: ann, route: 'Appearance' });
  await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

  const { call } = runtime.api;
  const apiCall = jest
    .spyOn(runtime.api, 'call')
    .mockImplementation((operationId, ...rest) =>
      operationId === 'listPeople'
        ? Promise.reject(new ApiError('INTERNAL_ERROR', 'Intercepted.'))
        : call(operationId, ...rest),
    );
  runtime.queryClient.setQueryDefaults([], { gcTime: Infinity, retry: false });
  await act(() => runtime.queryClient.resetQueries());
  act(() => navigationRef.navigate('PostDetail', { postId: post.id }));
  await screen.findByText('That didn’t load');
  return { runtime, navigationRef, restorePeople: () => apiCall.mockRestore() };
}

describe('DirectoryGate, while listPeople fails', () => {
  it('does not render the post', async () => {
    await openPostWithoutPeople();

    expect(screen.queryByText('Hello')).toBeNull();
  });

  it('renders the author’s name after a successful retry', async () => {
    const { restorePeople } = await openPostWithoutPeople();
    restorePeople();

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /^Ben/ })).toBeOnTheScreen();
  });

  it('renders the family switcher on a tab', async () => {
    const { navigationRef } = await openPostWithoutPeople();

    act(() => navigationRef.resetRoot({ routes: [{ name: 'Tabs' }] }));

    expect(await screen.findByRole('button', { name: /switch family/ })).toBeOnTheScreen();
  });

  it('does not block the Settings route', async () => {
    const { navigationRef } = await openPostWithoutPeople();

    act(() => navigationRef.navigate('Settings'));

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });

  it('does not block getAppInfo', async () => {
    const { runtime } = await openPostWithoutPeople();

    expect(runtime.queryClient.getQueryData(['getAppInfo', {}])).toBeDefined();
  });
});
