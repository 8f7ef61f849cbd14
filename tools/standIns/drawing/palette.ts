import type { Light } from '../recipe';
import type { Choices } from './chance';

export interface Palette {
  /** Around the sun or moon, midway, and the choices for the sky's edge. */
  sky: { inner: string; middle: string; outer: Choices<string> };
  /** What distance fades into. */
  haze: string;
  landmarkWalls: Choices<string>;
  houseWalls: Choices<string>;
  trim: string;
  roof: string;
  glass: string;
  /** One window in so many is lit, or mirrors the sky. */
  brightOdds: number;
  brightGlass: string;
  ground: { far: string; near: string };
  leaves: Choices<string>;
  coats: Choices<string>;
  ink: string;
}

export const FLAME = '#FFD66B';
export const LINEN = '#FFF4D9';
export const RED = '#C93F2E';
export const SKINS: Choices<string> = ['#E59A7B', '#D18565', '#EBAA8C'];

export const PALETTES: Record<Light, Palette> = {
  day: {
    sky: { inner: '#FFEBB0', middle: '#F7C864', outer: ['#DB8A2E', '#E0803F', '#C9922F'] },
    haze: '#E3A254',
    landmarkWalls: ['#C8672F', '#B95835', '#C4762F'],
    houseWalls: ['#9C4E33', '#B87540', '#8A4533', '#A9623A'],
    trim: '#FDE9BC',
    roof: '#582826',
    glass: '#52272A',
    brightOdds: 7,
    brightGlass: '#FBDD98',
    ground: { far: '#F8D384', near: '#C47A38' },
    leaves: ['#94802A', '#7A6A26', '#AD8C2C'],
    coats: ['#7A3530', '#B04A30', '#4E2A33', '#96622F', '#5F5238', '#C9853C'],
    ink: '#331A20',
  },
  dusk: {
    sky: { inner: '#FFE9A8', middle: '#F5A94C', outer: ['#B8453F', '#963C4C', '#C2572F'] },
    haze: '#DE7F48',
    landmarkWalls: ['#94443A', '#8A3F41', '#9C5035'],
    houseWalls: ['#7C3838', '#8F4639', '#6E333B', '#9A5039'],
    trim: '#EBA95F',
    roof: '#47222F',
    glass: '#3D1E2B',
    brightOdds: 1.7,
    brightGlass: FLAME,
    ground: { far: '#F5B45A', near: '#A9502F' },
    leaves: ['#C9772A', '#A9552A', '#DE9832'],
    coats: ['#6B2C32', '#93392E', '#43222F', '#7D4630', '#552B3D', '#B0632F'],
    ink: '#26131E',
  },
  night: {
    sky: { inner: '#D9893F', middle: '#8A4441', outer: ['#38203F', '#2E2444', '#44203A'] },
    haze: '#8A4640',
    landmarkWalls: ['#DE9C42', '#DB9142', '#E0A64E'],
    houseWalls: ['#5C2F3C', '#6C373C', '#4F2A3D', '#77403C'],
    trim: '#FFE3A1',
    roof: '#35192B',
    glass: '#45222F',
    brightOdds: 1.9,
    brightGlass: '#FFE391',
    ground: { far: '#F2B04E', near: '#8E4630' },
    leaves: ['#A85F2C', '#84442C', '#C47F30'],
    coats: ['#632B35', '#8A3830', '#3D2033', '#77432F', '#4D2940', '#A35C2F'],
    ink: '#1F111E',
  },
  today: {
    sky: { inner: '#DFF1F8', middle: '#ADD6EC', outer: ['#5CA3D6', '#62ADD2', '#689FD6'] },
    haze: '#9CC1D9',
    landmarkWalls: ['#E6D9BD', '#DDD5C4', '#E8D3B8'],
    houseWalls: ['#9FBCC6', '#D0B9A8', '#8FA9C0', '#AFC3A8'],
    trim: '#FFFFFF',
    roof: '#46657C',
    glass: '#3D6280',
    brightOdds: 3.5,
    brightGlass: '#8FC0DE',
    ground: { far: '#E3E8E6', near: '#A9BBC4' },
    leaves: ['#6FA857', '#4F9160', '#8EC24B'],
    coats: ['#2F6C96', '#E05C5C', '#2C8378', '#E8A020', '#55608F', '#F4F4F0'],
    ink: '#22364A',
  },
};

export function mix(from: string, to: string, share: number): string {
  const channel = (at: number): string => {
    const [start, end] = [from, to].map(colour => parseInt(colour.slice(at, at + 2), 16)) as [
      number,
      number,
    ];
    return Math.round(start + (end - start) * share)
      .toString(16)
      .padStart(2, '0');
  };
  return `#${channel(1)}${channel(3)}${channel(5)}`;
}

export const sheer = (colour: string, opacity: number): string =>
  colour +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
