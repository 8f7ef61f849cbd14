/** The map's own shades, for the street plan and the device's map alike. */
export const inks = {
  ground: '#0C0C0D',
  green: '#15251A',
  water: '#12283A',
  shore: '#1F3D55',
  square: '#2C2822',
  block: '#1A1918',
  blockEdge: '#272522',
  rail: '#3B3833',
  casing: '#070707',
  path: '#38342E',
  street: '#3E3A34',
  mainStreet: '#5A4D30',
  greenName: '#8FAE92',
  waterName: '#86ABC9',
  landmark: '#D9C58F',
  position: '#4D9BFF',
} as const;
