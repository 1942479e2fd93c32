import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import { PHOTO_LIMITS } from '../../../domain/catalogue/operations';
import { MB, SHEET_LIMITS } from '../../../domain/catalogue/sheet/types';
import { sendRequest } from '../../../src/api/operations';
import JournalImportScreen from '../../../src/screens/JournalImportScreen';
import ImportScreen from '../../../src/screens/staff/ImportScreen';
import SakeEditorScreen from '../../../src/screens/staff/SakeEditorScreen';
import { busyBarStore } from '../../support/busyBar';
import { renderScreen } from '../../support/renderScreen';

jest.mock('../../../src/api/operations', () => ({
  sendRequest: jest.fn(() => new Promise(() => undefined)),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({ VisionCamera: { requestCameraPermission: jest.fn() } }));
jest.useFakeTimers();

const button = (name: string) => screen.queryByRole('button', { name });
const press = (name: string) => act(async () => void fireEvent.press(button(name)!));

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['previewImport', ImportScreen],
  ['previewJournal', JournalImportScreen],
])('the file for %s', (operation, Screen) => {
  beforeEach(() => void renderScreen(Screen));

  function choose(text?: string) {
    const file = new File(Paths.cache, `copy-${text?.length}`);
    if (text) {
      file.create({ overwrite: true });
      file.write(text);
    }
    const assets = [{ name: '酒.csv', uri: file.uri, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    return press('Choose a file');
  }

  function expectNothingSent() {
    expect(sendRequest).not.toHaveBeenCalled();
    expect(button('Choose a file')).toBeEnabled();
  }

  test('may be of any type, and is sent whole under its own name', async () => {
    await choose('Name\nKawakaze');
    expect(getDocumentAsync).toHaveBeenCalledWith();
    expect(jest.mocked(sendRequest).mock.lastCall!.slice(0, 2)).toMatchObject([
      operation,
      { file: { name: '酒.csv', base64: btoa('Name\nKawakaze') } },
    ]);
  });

  test('need not be chosen', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    await press('Choose a file');
    expect(screen.queryByText(/can’t open this file/)).toBeNull();
    expectNothingSent();
  });

  test('is refused when it is too large', async () => {
    await choose('x'.repeat(SHEET_LIMITS.fileMb * MB + 1));
    expect(screen.getByText(/This file is over 5 MB/)).toBeOnTheScreen();
    expectNothingSent();
  });

  test('is reported when the picker cannot fetch it', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Failed to read the selected document'));
    await press('Choose a file');
    expect(screen.getByText(/can’t open this file/)).toBeOnTheScreen();
    expectNothingSent();
  });

  test('is reported when its copy is gone', async () => {
    await choose();
    expect(screen.getByText(/can’t open this file/)).toBeOnTheScreen();
    expectNothingSent();
  });
});

describe('a label’s photo', () => {
  beforeEach(() => {
    jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(true);
    renderScreen(SakeEditorScreen, { store: busyBarStore() });
  });

  describe.each([
    ['Take a photo', jest.mocked(launchCamera), /couldn’t get a photo from the camera/],
    ['Choose a photo', jest.mocked(launchImageLibrary), /That picture couldn’t be opened/],
  ])('by “%s”', (label, launch, trouble) => {
    test('is asked for small and as a JPEG, and is kept when a second choice is given up', async () => {
      launch.mockResolvedValue({ assets: [{ base64: btoa('JPEG') }] });
      await press(label);
      expect(launch).toHaveBeenCalledWith({
        mediaType: 'photo',
        maxWidth: 900,
        maxHeight: 900,
        quality: 0.7,
        includeBase64: true,
        assetRepresentationMode: 'compatible',
      });

      launch.mockResolvedValue({ didCancel: true });
      await press(label);
      expect(button('Remove the photo')).toBeOnTheScreen();
      expect(screen.queryByText(trouble)).toBeNull();
    });

    test('is reported when the library fails', async () => {
      launch.mockResolvedValue({ errorCode: 'others' });
      await press(label);
      expect(screen.getByText(trouble)).toBeOnTheScreen();
    });
  });

  test('opens no black viewfinder once the camera has been refused', async () => {
    jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(false);
    await press('Take a photo');
    expect(launchCamera).not.toHaveBeenCalled();
    expect(screen.getByText(/Check that Mokkiri may use it/)).toBeOnTheScreen();
  });

  test('is refused when it is too large even after shrinking', async () => {
    const base64 = 'A'.repeat(PHOTO_LIMITS.base64Length + 4);
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ base64 }] });
    await press('Choose a photo');
    expect(screen.getByText(/too large even when shrunk/)).toBeOnTheScreen();
    expect(button('Remove the photo')).toBeNull();
  });
});
