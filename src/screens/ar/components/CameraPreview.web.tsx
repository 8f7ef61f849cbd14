import { useEffect, useRef, type ReactNode } from 'react';
import type { PreviewProps } from './CameraPreview';

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

/** expo-camera's own web view leaves the camera on if it is closed while the camera starts. */
export function CameraPreview({ onReady, onFailure }: PreviewProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const starting = navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
    starting.then(stream => {
      if (video.current) video.current.srcObject = stream;
    }, onFailure);
    return () => {
      starting.then(
        stream => stream.getTracks().forEach(track => track.stop()),
        () => undefined,
      );
    };
  }, [onFailure]);

  return (
    <video ref={video} aria-hidden autoPlay muted playsInline onLoadedData={onReady} style={FILL} />
  );
}
