import type { MapStyleElement } from 'react-native-maps';
import { inks, palette } from '../../core/tokens';

const paint = (featureType: string, elementType: string, color: string): MapStyleElement => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

/** Google's map in the street plan's shades. Apple's has only its own dark look. */
export const deviceMapStyle: MapStyleElement[] = [
  paint('all', 'geometry', inks.ground),
  paint('all', 'labels.text.fill', palette.ash),
  paint('all', 'labels.text.stroke', inks.ground),
  paint('landscape.man_made', 'geometry.fill', inks.block),
  paint('landscape.man_made', 'geometry.stroke', inks.blockEdge),
  paint('poi.park', 'geometry', inks.green),
  paint('water', 'geometry', inks.water),
  paint('transit.line', 'geometry', inks.rail),
  paint('road', 'geometry.fill', inks.street),
  paint('road', 'geometry.stroke', inks.casing),
  paint('road.arterial', 'geometry.fill', inks.mainStreet),
  paint('road.highway', 'geometry.fill', inks.mainStreet),
  paint('poi', 'labels.text.fill', inks.landmark),
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
];
