import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraPermission,
  type CameraDevice,
} from 'react-native-vision-camera';
import type { CameraTrouble, UseQrCamera } from './types';
import { useQrOutput } from './useQrOutput';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInForeground = (): boolean => AppState.currentState !== 'background';

/** Looks for a camera first, so that a phone without one is not asked for permission. */
async function findCamera(
  askPermission: () => Promise<boolean> | true,
): Promise<CameraDevice | CameraTrouble> {
  try {
    const device = (await getDefaultCameraDevice('back')) ?? (await getDefaultCameraDevice('front'));
    if (!device) return 'missing';
    return (await askPermission()) ? device : 'denied';
  } catch {
    return 'failed';
  }
}

export const useQrCamera: UseQrCamera = ({ active, onCodes }) => {
  const { hasPermission, requestPermission } = useCameraPermission();
  const inForeground = useSyncExternalStore(watchAppState, isInForeground);
  const output = useQrOutput(onCodes);
  const [attempt, setAttempt] = useState(0);
  const [camera, setCamera] = useState<CameraDevice | CameraTrouble>();
  const [running, setRunning] = useState(false);
  // Unset until the guest asks: Android rejects even "off" while the camera is not running.
  const [torchMode, setTorchMode] = useState<'on' | 'off'>();

  // Also runs on return from Settings with the permission granted.
  useEffect(() => {
    let wanted = true;
    void findCamera(() => hasPermission || requestPermission()).then((found) => wanted && setCamera(found));
    return () => {
      wanted = false;
    };
  }, [hasPermission, requestPermission, attempt]);

  function stopped(): void {
    setRunning(false);
    setTorchMode(undefined);
  }

  const device = typeof camera === 'object' ? camera : undefined;
  const lit = torchMode === 'on';
  return {
    preview: device && (
      <Camera
        device={device}
        outputs={[output]}
        isActive={active && inForeground}
        torchMode={torchMode}
        enableNativeTapToFocusGesture
        enableNativeZoomGesture
        onStarted={() => setRunning(true)}
        onStopped={stopped}
        // A running camera also reports trifles, such as one tap on the torch overtaking another.
        onError={() => !running && setCamera('failed')}
        style={StyleSheet.absoluteFill}
      />
    ),
    trouble: typeof camera === 'string' ? camera : null,
    torch: running && device?.hasTorch ? { lit, toggle: () => setTorchMode(lit ? 'off' : 'on') } : null,
    retry: () => setAttempt(attempt + 1),
    openSettings: () => void Linking.openSettings(),
  };
};
