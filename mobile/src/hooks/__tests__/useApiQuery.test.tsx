import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { createMember, renderApp } from '../../../test/renderApp';
import { ApiError } from '../../api/errors';

/** Opens Ben's post with an empty cache, while the family's people fail to load. */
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
  return { runtime, restorePeople: () => apiCall.mockRestore() };
}

describe('while the family’s people have never loaded', () => {
  it('shows no content without its names', async () => {
    await openPostWithoutPeople();

    expect(screen.queryByText('Hello')).toBeNull();
  });

  it('loads the people when the content is retried', async () => {
    const { restorePeople } = await openPostWithoutPeople();
    restorePeople();

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /^Ben/ })).toBeOnTheScreen();
  });

  it('still checks for a newer version of the app', async () => {
    const { runtime } = await openPostWithoutPeople();

    expect(runtime.queryClient.getQueryData(['getAppInfo', {}])).toBeDefined();
  });
});
