/** The map's own shades, for the street plan and the device's map alike. */
export const inks = {
  ground: '#0C0C0D',
  green: '#131F17',
  water: '#12283A',
  shore: '#1F3D55',
  square: '#26231F',
  block: '#1A1918',
  blockEdge: '#272522',
  rail: '#3B3833',
  casing: '#070707',
  path: '#2E2B27',
  street: '#35322D',
  mainStreet: '#4D432C',
  greenName: '#8FAE92',
  waterName: '#86ABC9',
  landmark: '#D9C58F',
  position: '#4D9BFF',
} as const;
