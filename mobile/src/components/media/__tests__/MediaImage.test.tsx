import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { PHOTO_BYTES } from '../../../../test/mediaFiles';
import { createMember, renderApp, waitUntilSynchronized } from '../../../../test/renderApp';
import { uploadFile } from '../../../api/upload';

const findImage = () => screen.UNSAFE_getAllByType(Image).find(({ props }) => props.onError);

describe('MediaImage', () => {
  it('loads a newly signed URL after its URL fails', async () => {
    const ann = await createMember('Ann');
    const { runtime, services } = await renderApp({ member: ann });
    const file = { ...(await services.files.importFile(services.files.add(PHOTO_BYTES))), kind: 'photo' };
    const mediaIds = [await uploadFile(runtime.api, services.files, file, {})];
    await ann.api.post(`${ann.familyPath}/posts`, { text: 'Lake', audience: 'all', mediaIds });
    await screen.findByText('Lake');
    await waitUntilSynchronized(runtime);
    runtime.queryClient.setQueriesData({ queryKey: ['listPosts'] }, (feed) =>
      JSON.parse(JSON.stringify(feed).replaceAll(/expires=\d+/g, 'expires=0')),
    );
    await waitFor(() => expect(findImage().props.source.uri).toContain('expires=0&'));

    act(() => findImage().props.onError());

    await waitFor(() => expect(findImage().props.source.uri).not.toContain('expires=0&'));
  });
});
