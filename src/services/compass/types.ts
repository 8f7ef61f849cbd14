import type { CompassReading } from '../../core/bearing/filter';
import type { MagneticField } from '../../core/model/content';

export interface Orientation extends CompassReading {
  /** Where the platform reports it; see `viewOf`. */
  screenAngleDeg?: number;
}

/** Reports `undefined` when the compass falls silent. Returns the way to stop. */
export type WatchCompass = (
  field: MagneticField,
  report: (orientation: Orientation | undefined) => void,
) => () => void;
