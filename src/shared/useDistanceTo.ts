import { metresBetween, type LatLng } from '../core/geo';
import { useLocationStore } from '../stores/locationStore';
import { useWording } from './useWording';

/** In words, so that a new position re-renders the caller only when they change. */
export function useDistanceTo(place: LatLng): string | undefined {
  const { distance } = useWording();
  return useLocationStore(({ fix }) => fix && distance(metresBetween(fix, place)));
}
