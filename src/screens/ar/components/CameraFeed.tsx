import { CameraView } from 'expo-camera';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const START_LIMIT_MS = 5000;

export function CameraFeed({ onFailure }: { onFailure: () => void }): ReactNode {
  const [ready, setReady] = useState(false);

  // Some failures, such as an iOS device without a camera, raise no error.
  useEffect(() => {
    if (ready) return;
    const timer = setTimeout(onFailure, START_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [ready, onFailure]);

  // With no ratio, zoom or lens set, the feed is the main lens, cropped to fill.
  return (
    <CameraView
      facing="back"
      onCameraReady={() => setReady(true)}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
