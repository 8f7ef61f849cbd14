import { createElement, useEffect } from 'react';
import { Platform } from 'react-native';
import { system } from './system';

const defaults = () => ({
  permission: 'granted' as 'granted' | 'denied' | 'undetermined',
  /** What the user chooses in the system's dialog. */
  answer: 'granted' as 'granted' | 'denied',
  /** `silent` is an iOS device without a camera: neither ready nor an error. */
  start: 'ready' as 'ready' | 'error' | 'silent',
  requests: 0,
  mounts: 0,
  running: 0,
});

export const camera = defaults();

function CameraView(props) {
  useEffect(() => {
    camera.mounts++;
    camera.running++;
    if (camera.start === 'ready') props.onCameraReady();
    if (camera.start === 'error') props.onMountError({ message: 'Camera in use' });
    return () => void camera.running--;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the camera starts once a mount
  }, []);
  return createElement('CameraView', { testID: 'camera', ...props });
}
CameraView.isAvailableAsync = () => Promise.reject(new Error('Not available on this platform'));

const response = () => ({ status: camera.permission, granted: camera.permission === 'granted' });

const mockExpoCamera = {
  CameraView,
  Camera: {
    getCameraPermissionsAsync: async () => response(),
    async requestCameraPermissionsAsync() {
      camera.requests++;
      // On Android every request, even one refused for good, pauses the app for a moment.
      system.setAppState(Platform.OS === 'android' ? 'background' : 'inactive');
      await Promise.resolve();
      if (camera.permission === 'undetermined') camera.permission = camera.answer;
      system.setAppState('active');
      return response();
    },
  },
};
jest.mock('expo-camera', () => mockExpoCamera);

beforeEach(() => {
  Object.assign(camera, defaults());
});
