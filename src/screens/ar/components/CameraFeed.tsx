import { useEffect, useState, type ReactNode } from 'react';
import { CameraPreview } from './CameraPreview';

const START_LIMIT_MS = 5000;

export function CameraFeed({ onFailure }: { onFailure: () => void }): ReactNode {
  const [ready, setReady] = useState(false);

  // Some failures, such as an iOS device without a camera, raise no error.
  useEffect(() => {
    if (ready) return;
    const timer = setTimeout(onFailure, START_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [ready, onFailure]);

  return <CameraPreview onReady={() => setReady(true)} onFailure={onFailure} />;
}
