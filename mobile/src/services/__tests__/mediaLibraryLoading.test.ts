import { stubNativeModule } from '../../../test/nativeModules';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/fileSystemMock'));

it('fails in saveToLibrary, not at import, when ExpoMediaLibraryNext is missing, as in Android’s Expo Go', async () => {
  stubNativeModule('ExpoMediaLibraryNext', () => {
    throw new Error('Cannot find native module');
  });

  const sharing = jest.requireActual('../sharing').createSharingService();

  await expect(sharing.saveToLibrary({ uri: 'file:///photo.jpg' })).rejects.toThrow('Cannot find native module');
});
