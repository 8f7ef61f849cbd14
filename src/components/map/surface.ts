import type { Ref } from 'react';
import type { Camera, CameraLimits } from '../../core/map/camera';
import type { Pin } from '../../core/map/pins';
import type { Projection } from '../../core/map/projection';
import type { Box, Point, Size } from '../../core/plane';
import type { Stop } from '../../core/tour';

export const GLIDE_MS = 280;

export interface SurfaceHandle {
  moveTo: (camera: Camera, glide: boolean) => void;
}

/** What the device's map and the street plan both do. All points are the projection's. */
export interface SurfaceProps {
  ref: Ref<SurfaceHandle>;
  size: Size;
  /** The part of the view that nothing covers. */
  frame: Box;
  projection: Projection;
  /** Where the map last came to rest. */
  camera: Camera;
  limits: CameraLimits;
  pins: Pin[];
  way?: Point[];
  onPinPress: (stop: Stop) => void;
  onGesture: () => void;
  onRest: (camera: Camera) => void;
}
