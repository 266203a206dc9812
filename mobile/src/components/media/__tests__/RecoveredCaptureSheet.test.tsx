import { screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp } from '../../../../test/renderApp';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
}));

const SHEET_TITLE = 'Your photo is safe';

function restartApp({ services, unmount }) {
  unmount();
  return renderApp({ services });
}

/** `cameraResult` is what the picker resolves to. By default it never resolves, as when the app is killed. */
async function takePhoto(cameraResult = new Promise(() => undefined)) {
  const app = await renderApp({ member: await createMember('Ann'), route: 'Composer' });
  ImagePicker.launchCameraAsync.mockReset().mockReturnValue(cameraResult);
  await pressButton('Camera');
  await pressButton('Take a photo');
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());
  return app;
}

async function restartWithCameraOutput() {
  const app = await takePhoto();
  const { files } = app.services;
  files.findCameraOutput.mockResolvedValueOnce(files.add(Buffer.from('photo')));
  const restartedApp = await restartApp(app);
  await screen.findByText(SHEET_TITLE);
  return restartedApp;
}

describe('RecoveredCaptureSheet, after the process was killed during a capture', () => {
  it('saves the photo to the library', async () => {
    const { services } = await restartWithCameraOutput();
    const [fileId] = await services.files.listIds();

    await pressButton('Save to your photos');

    expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
    expect(services.sharing.saveToLibrary).toHaveBeenCalledWith({ uri: services.files.getUri(fileId) });
  });

  it('retains the photo when library permission is denied', async () => {
    const { services } = await restartWithCameraOutput();
    services.sharing.saveToLibrary.mockResolvedValueOnce(false);

    await pressButton('Save to your photos');
    await pressButton('Not now');

    expect(await services.files.listIds()).toHaveLength(1);
  });

  it('offers the photo again at the next launch after being closed', async () => {
    const app = await restartWithCameraOutput();

    await pressButton('Close');
    await restartApp(app);

    expect(await screen.findByText(SHEET_TITLE)).toBeOnTheScreen();
    expect(await app.services.files.listIds()).toHaveLength(1);
  });

  it('deletes the photo', async () => {
    const { services } = await restartWithCameraOutput();

    await pressButton('Delete the photo');
    await pressButton('Delete');

    await waitFor(async () => expect(await services.files.listIds()).toEqual([]));
  });
});

it('does not scan for camera output after the camera has returned a result', async () => {
  const app = await takePhoto(Promise.resolve({ canceled: true, assets: null }));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Camera' })).toBeEnabled());

  await restartApp(app);
  await screen.findByText('It starts with one photo');

  expect(app.services.files.findCameraOutput).not.toHaveBeenCalled();
});
