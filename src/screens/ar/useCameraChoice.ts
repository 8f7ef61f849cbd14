import { useCallback, useEffect, useRef, useState } from 'react';
import { metresBetween } from '../../core/geo';
import { cameraAccess, type CameraAccess } from '../../services/camera';
import { useIsShowing } from '../../shared/useIsShowing';
import { useLocationWatch } from '../../shared/useLocationWatch';
import { useTour } from '../../shared/useTour';
import { useLocationStore } from '../../stores/locationStore';

const FAR_FROM_TOUR_M = 5000;

export interface CameraChoice {
  comparing: boolean;
  /** Why compare mode opened by itself. */
  reason?: Exclude<CameraAccess, 'granted'> | 'far';
  /** Whether the feed may be mounted now. */
  running: boolean;
  showCamera: () => void;
  showComparison: () => void;
  reportFailure: () => void;
}

function useIsFarFromTour(): boolean {
  const { stops } = useTour();
  useLocationWatch();
  return useLocationStore(
    ({ fix }) =>
      fix !== undefined &&
      stops.every(
        ({ window }) => metresBetween(fix, window) - (fix.accuracyM ?? 0) > FAR_FROM_TOUR_M,
      ),
  );
}

export function useCameraChoice(): CameraChoice {
  const showing = useIsShowing();
  const far = useIsFarFromTour();
  const [choice, setChoice] = useState<'camera' | 'compare'>();
  const [access, setAccess] = useState<CameraAccess>();
  const [attempt, setAttempt] = useState(0);
  const askedInAttempt = useRef<number>(undefined);
  const wanted = choice ? choice === 'camera' : !far;

  // Reads again on every return, since the user may have been to Settings. It asks once an
  // attempt: on Android the prompt itself sends the app to the background and back.
  useEffect(() => {
    if (!wanted || !showing) return;
    let current = true;
    void cameraAccess(askedInAttempt.current !== attempt).then(
      found => current && setAccess(found),
    );
    askedInAttempt.current = attempt;
    return () => {
      current = false;
    };
  }, [wanted, showing, attempt]);

  const obstacle = access === 'granted' ? undefined : access;
  return {
    comparing: !wanted || obstacle !== undefined,
    reason: wanted ? obstacle : choice ? undefined : 'far',
    running: wanted && showing && access === 'granted',
    showCamera: () => {
      setChoice('camera');
      setAttempt(attempt + 1);
    },
    showComparison: () => setChoice('compare'),
    reportFailure: useCallback(() => setAccess('failed'), []),
  };
}
