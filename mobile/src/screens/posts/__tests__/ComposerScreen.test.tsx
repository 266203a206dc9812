import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { pressButton } from '../../../../test/interactions';
import { PHOTO_BYTES, VIDEO_BYTES } from '../../../../test/mediaFiles';
import { createMember, renderApp } from '../../../../test/renderApp';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

async function openComposer() {
  const ann = await createMember('Ann');
  const app = await renderApp({ member: ann, route: 'Composer' });
  return {
    ...app,
    listPosts: async () => (await ann.api.get(`${ann.familyPath}/posts`)).data.items,
    async pickFiles(...files) {
      const assets = files.map(({ bytes, ...asset }) => ({
        uri: app.services.files.add(bytes),
        type: 'image',
        ...asset,
      }));
      ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets });
      await pressButton('Add photos');
    },
  };
}

describe('ComposerScreen', () => {
  it('publishes a post that was written offline after reconnection', async () => {
    const { services, listPosts } = await openComposer();
    act(() => services.network.setOnline(false));
    await userEvent.paste(await screen.findByLabelText('What’s new?'), 'Written on the train');
    await pressButton('Share with family');
    await screen.findByText('Queued');

    act(() => services.network.setOnline(true));

    await waitFor(async () => expect(await listPosts()).toMatchObject([{ text: 'Written on the train' }]));
  });

  it('publishes media in the chosen order', async () => {
    const { pickFiles, listPosts } = await openComposer();
    await pickFiles({ bytes: PHOTO_BYTES }, { bytes: VIDEO_BYTES, type: 'video' });

    await pressButton('Video 2 of 2');
    await pressButton('Show first');
    await pressButton('Share with family');

    await waitFor(async () =>
      expect(await listPosts()).toMatchObject([{ media: [{ kind: 'video' }, { kind: 'photo' }] }]),
    );
  });

  it('refuses a 201 MB video and keeps the photo picked with it', async () => {
    const { pickFiles } = await openComposer();

    await pickFiles({ bytes: VIDEO_BYTES, type: 'video', fileSize: 201 * 1024 ** 2 }, { bytes: PHOTO_BYTES });

    expect(await screen.findByText('That file is too big. The limit is 200 MB.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  it('explains a file that the server refuses and brings the post back for editing', async () => {
    const { pickFiles } = await openComposer();
    await userEvent.paste(await screen.findByLabelText('What’s new?'), 'Our film');
    await pickFiles({ bytes: Buffer.from('Not a video at all.'), type: 'video' });
    await screen.findByRole('button', { name: 'Video 1 of 1' });
    await pressButton('Share with family');

    await pressButton(/^Not sent, That file isn’t a photo, video or recording/);
    await pressButton('Edit');

    expect(await screen.findByLabelText('What’s new?')).toHaveDisplayValue('Our film');
    expect(screen.getByRole('button', { name: 'Video 1 of 1' })).toBeOnTheScreen();
  });

  it('names the refused file among several', async () => {
    const { pickFiles } = await openComposer();
    await pickFiles({ bytes: PHOTO_BYTES }, { bytes: Buffer.from('Not a photo at all.') });
    await screen.findByRole('button', { name: 'Photo 2 of 2' });

    await pressButton('Share with family');

    expect(await screen.findByText(/^Photo 2 of 2: /)).toBeOnTheScreen();
  });

  it('offers to save a recording that is past the upload limit', async () => {
    const { services } = await openComposer();
    const uri = services.files.add(VIDEO_BYTES);
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
    ImagePicker.launchCameraAsync.mockResolvedValueOnce({
      assets: [{ uri, type: 'video', fileSize: 201 * 1024 ** 2 }],
    });
    await pressButton('Camera');
    await pressButton(/video/i);

    await pressButton(/^Save/);

    await waitFor(() => expect(services.sharing.saveToLibrary).toHaveBeenCalledWith({ uri }));
  });

  it('blocks 5,001 characters', async () => {
    await openComposer();

    fireEvent.changeText(await screen.findByLabelText('What’s new?'), 'a'.repeat(5001));

    expect(await screen.findByText('5,001 / 5,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share with family' })).toBeDisabled();
  });

  it('offers the settings when camera access is denied', async () => {
    const { services } = await openComposer();
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

    await pressButton('Camera');
    await pressButton('Take a photo');
    await pressButton('Open settings');

    await waitFor(() => expect(services.system.openSettings).toHaveBeenCalled());
  });
});
