import { attitudeFromEuler } from '../../core/bearing/attitude';
import type { WatchCompass } from './types';

/** A browser fuses the sensors itself, and does not tell how strong the field is. */
export const watchCompass: WatchCompass = ({ declinationDeg }, report) => {
  const onTurn = ({ alpha, beta, gamma }: DeviceOrientationEvent): void => {
    if (alpha === null || beta === null || gamma === null) return report(undefined);
    const attitude = attitudeFromEuler(alpha, beta, gamma, declinationDeg);
    report({ attitude, trusted: true, screenAngleDeg: window.screen.orientation.angle });
  };
  window.addEventListener('deviceorientationabsolute', onTurn);
  return () => window.removeEventListener('deviceorientationabsolute', onTurn);
};
