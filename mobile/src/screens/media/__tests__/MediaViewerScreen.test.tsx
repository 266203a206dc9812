import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { PHOTO_BYTES, VIDEO_BYTES } from '../../../../test/mediaFiles';
import { createMember, renderApp } from '../../../../test/renderApp';
import { uploadFile } from '../../../api/upload';

async function openViewer(kind, bytes) {
  const app = await renderApp({ member: await createMember('Ann') });
  const { api, services } = app.runtime;
  const file = { ...(await services.files.importFile(services.files.add(bytes))), kind };
  const media = await api.call('getMedia', { path: { mediaId: await uploadFile(api, services.files, file, {}) } });
  act(() => app.navigationRef.navigate('MediaViewer', { media: [media] }));
  fireEvent(await screen.findByTestId('pager'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  return app;
}

async function renderFeedWithPhoto() {
  const ben = await createMember('Ben Oakes');
  const app = await renderApp({ member: ben });
  const { api, services } = app.runtime;
  const file = { ...(await services.files.importFile(services.files.add(PHOTO_BYTES))), kind: 'photo' };
  const mediaIds = [await uploadFile(api, services.files, file, {})];
  await ben.api.post(`${ben.familyPath}/posts`, { text: 'At the lake', audience: 'all', mediaIds });
  await userEvent.press(await screen.findByRole('radio', { name: 'Photos' }));
  return app;
}

describe('MediaViewerScreen', () => {
  it.each(['Ben Oakes', 'At the lake'])('shows "%s" from the post of a photo in the grid', async (text) => {
    await renderFeedWithPhoto();

    await pressButton('Photo 1 of 1');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('opens the post of a photo in the grid', async () => {
    await renderFeedWithPhoto();
    await pressButton('Photo 1 of 1');

    await pressButton('See the post');

    expect(await screen.findByLabelText('Write a comment')).toBeOnTheScreen();
  });

  it('saves the full-resolution photo to the library', async () => {
    const { services } = await openViewer('photo', PHOTO_BYTES);
    await screen.findByLabelText('Photo 1 of 1');

    await userEvent.press(screen.getByRole('button', { name: 'Save to your photos' }));

    const download = { url: expect.stringContaining('/full?'), fileName: expect.stringMatching(/\.png$/) };
    await waitFor(() => expect(services.sharing.saveToLibrary).toHaveBeenCalledWith(download));
  });

  it('shows a message when library permission is denied', async () => {
    const { services } = await openViewer('photo', PHOTO_BYTES);
    services.sharing.saveToLibrary.mockResolvedValueOnce(false);

    await userEvent.press(screen.getByRole('button', { name: 'Save to your photos' }));

    expect(await screen.findByText('Linden can’t save to your photos')).toBeOnTheScreen();
  });

  it('plays a video on a tap', async () => {
    await openViewer('video', VIDEO_BYTES);

    await userEvent.press(await screen.findByRole('button', { name: 'Play video' }));

    expect(await screen.findByTestId('video')).toBeOnTheScreen();
  });
});
