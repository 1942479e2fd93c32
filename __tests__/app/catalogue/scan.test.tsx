import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraPermission,
  useObjectOutput,
} from 'react-native-vision-camera';
import { devConfig } from '../../../dev/app/config';
import { passcodeLink } from '../../../domain/visits/links';
import ScanScreen from '../../../src/screens/ScanScreen';
import { CATALOGUE, SAKES } from '../../support/catalogue';
import { renderApp } from '../../support/renderApp';
import { memberStore, renderScreen } from '../../support/renderScreen';

// The library ships no stand-in. This one shows how the screen treats each answer, not that a phone gives it.
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  getDefaultCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
  useObjectOutput: jest.fn(),
  isScannedCode: (object: object) => 'value' in object,
}));

const lastArgumentOf = (mock: unknown) => (mock as jest.Mock).mock.lastCall[0];
const button = (name: string) => screen.getByRole('button', { name });

function fitCamera({ hasCamera = true, allows = true } = {}) {
  const requestPermission = jest.fn().mockResolvedValue(allows);
  (useCameraPermission as jest.Mock).mockReturnValue({ hasPermission: false, requestPermission });
  (getDefaultCameraDevice as jest.Mock).mockResolvedValue(hasCamera ? { hasTorch: true } : undefined);
  return requestPermission;
}

async function openScan(camera = {}) {
  const requestPermission = fitCamera(camera);
  renderScreen(ScanScreen, { store: memberStore({ catalogue: { 'pack-0': CATALOGUE } }) });
  await act(async () => {});
  return requestPermission;
}

test('a refusal is explained once, with the way to Settings and to search', async () => {
  const requestPermission = await openScan({ allows: false });
  expect(screen.getByText(/only reads the QR code/)).toBeOnTheScreen();
  expect(button('Search by name')).toBeOnTheScreen();
  expect(requestPermission).toHaveBeenCalledTimes(1);

  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  fireEvent.press(button('Open Settings'));
  expect(openSettings).toHaveBeenCalled();
});

test('a phone with no camera is offered search, and is not asked for permission', async () => {
  const requestPermission = await openScan({ hasCamera: false });
  expect(screen.getByText('No camera found')).toBeOnTheScreen();
  expect(button('Search by name')).toBeOnTheScreen();
  expect(requestPermission).not.toHaveBeenCalled();
});

test('a camera that fails to start can be tried again', async () => {
  await openScan();
  act(() => lastArgumentOf(Camera).onError(new Error('In use')));
  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  fireEvent.press(button('Try again'));
  expect(await screen.findByText(/in the frame/)).toBeOnTheScreen();
});

test('a phone that cannot list its cameras says so', async () => {
  jest.mocked(getDefaultCameraDevice).mockRejectedValueOnce(new Error('The camera service died'));
  await openScan();
  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
});

test('the torch is left alone until it is asked for, and forgotten when the camera stops', async () => {
  await openScan();
  act(() => lastArgumentOf(Camera).onStarted());
  expect(lastArgumentOf(Camera).torchMode).toBeUndefined();
  fireEvent.press(screen.getByRole('switch', { name: 'Light' }));
  expect(lastArgumentOf(Camera).torchMode).toBe('on');
  act(() => lastArgumentOf(Camera).onStopped());
  expect(lastArgumentOf(Camera).torchMode).toBeUndefined();
});

test('another site’s link is not followed, even with a real token in it', async () => {
  await openScan();
  const value = `https://other.example/s/${SAKES.dassai!.qrToken}`;
  act(() => lastArgumentOf(useObjectOutput).onObjectsScanned([{ value }]));
  expect(screen.getByText("This bottle isn't in our list")).toBeOnTheScreen();
  expect(lastArgumentOf(Camera).isActive).toBe(true);
});

test('the passcode’s QR leads back to check-in once, however many frames show it', async () => {
  fitCamera();
  const navigation = renderApp(memberStore({ catalogue: {}, visit: {} }), { name: 'CheckIn' });
  await act(async () => navigation.navigate('Scan'));
  const { types, onObjectsScanned } = lastArgumentOf(useObjectOutput);
  expect(types).toEqual(['qr']);

  const frame = [{ value: passcodeLink(devConfig.siteUrl, '048213') }];
  await act(async () => [frame, frame, frame].forEach(onObjectsScanned));
  expect(navigation.getRootState()!.routes.map(({ name }) => name)).toEqual(['Tabs', 'CheckIn']);
  expect(screen.getByDisplayValue('048213')).toBeOnTheScreen();
});
