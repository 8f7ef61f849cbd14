// Draws the app's icon and splash mark: a candle in a viewfinder. Run with `npx tsx tools/icons.ts`.
import sharp from 'sharp';
import { palette } from '../src/core/tokens';

const corners = [0, 90, 180, 270]
  .map(angle => `<path transform="rotate(${angle})" d="M-300-160v-90q0-50 50-50h90"/>`)
  .join('');

const drawing = (scale: number, ground: string): Buffer =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-512 -512 1024 1024">
  <radialGradient id="glow">
    <stop stop-color="${palette.candle}" stop-opacity=".5"/>
    <stop offset="1" stop-color="${palette.candle}" stop-opacity="0"/>
  </radialGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="${ground}"/>
  <g transform="scale(${scale})">
    <circle cy="-50" r="310" fill="url(#glow)"/>
    <g fill="none" stroke="${palette.candle}" stroke-width="42" stroke-linecap="round">${corners}</g>
    <path d="M6-225C30-150 92-110 92-42A92 92 0 0 1-92-42C-92-112-16-140 6-225Z" fill="${palette.candle}"/>
    <path d="M2-98C14-62 40-44 40-12A40 40 0 0 1-40-12C-40-44-10-60 2-98Z" fill="${palette.chalk}"/>
    <rect x="-62" y="84" width="124" height="160" rx="20" fill="${palette.chalk}"/>
  </g>
</svg>`);

void sharp(drawing(1.05, palette.night)).removeAlpha().png().toFile('assets/icon.png');
void sharp(drawing(0.72, 'none')).png().toFile('assets/mark.png');
