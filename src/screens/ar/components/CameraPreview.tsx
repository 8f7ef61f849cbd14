import { CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface PreviewProps {
  onReady: () => void;
  onFailure: () => void;
}

/** With no ratio, zoom or lens set, this is the main lens, cropped to fill. */
export function CameraPreview({ onReady, onFailure }: PreviewProps): ReactNode {
  return (
    <CameraView
      facing="back"
      onCameraReady={onReady}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
