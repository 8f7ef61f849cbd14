import Constants from 'expo-constants';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { toCamera, toCoordinates, toRegion, type Region } from '../../core/map/region';
import { palette } from '../../core/tokens';
import { useIsShowing } from '../../shared/useIsShowing';
import { isGranted, useLocationStore } from '../../stores/locationStore';
import { deviceMapStyle } from './deviceMapStyle';
import { DevicePin } from './DevicePin';
import { GLIDE_MS, type SurfaceProps } from './surface';

/** Android crashes on mounting a map without a key. */
export const hasDeviceMap = (): boolean =>
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;

export function DeviceMap({ ref, ...props }: SurfaceProps): ReactNode {
  const { size, projection, camera, pins, way, onPinPress, onGesture, onRest } = props;
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(camera, size, projection));
  // The map ignores a move that comes before it is ready.
  const wanted = useRef<Region>(undefined);
  const reducedMotion = useReducedMotion();
  // On iOS the position dot would bring up the permission dialog by itself.
  const granted = useLocationStore(state => isGranted(state.access));
  const showing = useIsShowing();

  useImperativeHandle(ref, () => ({
    moveTo(next, glide) {
      wanted.current = toRegion(next, size, projection);
      map.current?.animateToRegion(wanted.current, glide && !reducedMotion ? GLIDE_MS : 0);
    },
  }));

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle="dark"
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      customMapStyle={deviceMapStyle}
      showsUserLocation={granted && showing}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => wanted.current && map.current?.animateToRegion(wanted.current, 0)}
      onPanDrag={onGesture}
      onDoublePress={onGesture}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (isGesture) onGesture();
        if (region.longitudeDelta > 0) onRest(toCamera(region, size, projection));
      }}
    >
      {way && (
        <Polyline
          coordinates={way.map(point => toCoordinates(point, projection))}
          strokeColor={palette.candle}
          strokeWidth={4}
        />
      )}
      {pins.map(pin => (
        <DevicePin
          key={pin.stop.window.id}
          pin={pin}
          scale={camera.scale}
          projection={projection}
          onPress={onPinPress}
        />
      ))}
    </MapView>
  );
}
