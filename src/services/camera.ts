import { Camera, CameraView } from 'expo-camera';
import { Platform } from 'react-native';

export type CameraAccess = 'granted' | 'denied' | 'missing' | 'failed';

export async function cameraAccess(mayAsk: boolean): Promise<CameraAccess> {
  try {
    // A browser reports a missing camera as a refusal. On a phone this call throws.
    if (Platform.OS === 'web' && !(await CameraView.isAvailableAsync())) return 'missing';
    if ((await Camera.getCameraPermissionsAsync()).granted) return 'granted';
    return mayAsk && (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
  } catch {
    return 'failed';
  }
}
