import { memo, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';
import type { Pin } from '../../core/map/pins';
import type { Projection } from '../../core/map/projection';
import { toCoordinates } from '../../core/map/region';
import { metrics } from '../../core/tokens';
import type { Stop } from '../../core/tour';
import { STOP_BADGE_SIZE, StopBadge } from '../StopBadge';
import { usePinLook } from './usePinLook';

// Android clips a larger marker, and widens a marker's touch area by itself.
const SIZE = Platform.OS === 'android' ? STOP_BADGE_SIZE : metrics.touch;
const MIDDLE = { x: 0.5, y: 0.5 };

interface Props {
  pin: Pin;
  scale: number;
  projection: Projection;
  onPress: (stop: Stop) => void;
}

export const DevicePin = memo(function DevicePin(props: Props): ReactNode {
  const { pin, scale, projection, onPress } = props;
  const { visited, identity } = usePinLook(pin.stop);
  // Android copies a marker into a bitmap, again at every frame for as long as it is tracked.
  const [laidOutAs, setLaidOutAs] = useState<boolean>();
  const at = toCoordinates(pin.at, projection);
  const spot = toCoordinates(pin.spot, projection);
  const { colour } = pin.stop.themes[0];
  const open = (): void => onPress(pin.stop);

  return (
    <>
      {pin.hasLeader && <Polyline coordinates={[at, spot]} strokeColor={colour} strokeWidth={1} />}
      {pin.hasLeader && (
        <Circle center={spot} radius={2.5 / scale} fillColor={colour} strokeColor={colour} />
      )}
      <Marker
        key={String(visited)}
        coordinate={at}
        anchor={MIDDLE}
        tracksViewChanges={laidOutAs !== visited}
        onPress={open}
      >
        <View
          {...identity}
          accessible
          role="button"
          collapsable={false}
          onAccessibilityTap={open}
          onLayout={() => setLaidOutAs(visited)}
          style={{ width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' }}
        >
          <StopBadge stop={pin.stop} visited={visited} />
        </View>
      </Marker>
    </>
  );
});
