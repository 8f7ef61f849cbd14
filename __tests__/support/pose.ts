const radians = degrees => (degrees * Math.PI) / 180;

/**
 * The world's axes as a device sees them, with its rear camera on this bearing and pitch, and its
 * top edge rolled to the left by `roll`.
 */
export function attitudeAt({ bearing = 0, pitch = 0, roll = 0 }) {
  const [b, p, r] = [bearing, pitch, roll].map(radians);
  const ahead = [Math.sin(b) * Math.cos(p), Math.cos(b) * Math.cos(p), Math.sin(p)];
  const right = [Math.cos(b), -Math.sin(b), 0];
  const above = [-Math.sin(b) * Math.sin(p), -Math.cos(b) * Math.sin(p), Math.cos(p)];
  const [east, north, up] = [0, 1, 2].map(axis => [
    right[axis] * Math.cos(r) + above[axis] * Math.sin(r),
    above[axis] * Math.cos(r) - right[axis] * Math.sin(r),
    -ahead[axis],
  ]);
  return { east, north, up };
}
