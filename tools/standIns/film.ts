import { setImmediate } from 'node:timers/promises';
import { createH264MP4Encoder } from 'h264-mp4-encoder';
import sharp from 'sharp';
import { LANGUAGES, inLanguage, type Bilingual } from '../../src/core/language';
import { drawScene } from './drawing/drawing';
import { DRAWING_WIDTH } from './drawing/scene';
import { HOUSE_COLOURS, label } from './label';
import { lettering, textWidth, type TextStyle } from './lettering';
import { mendMp4 } from './mendMp4';
import type { DrawingRecipe } from './recipe';
import { placed, rasterise, rect } from './svg';

const WIDTH = 640;
const HEIGHT = 368;
const BAND = 64;
const FRAME_RATE = 10;
const FRAMES = 4 * FRAME_RATE;
const ROW_BYTES = WIDTH * 4;
const LABEL_ROW = 22;

const CAPTIONS: Record<keyof Bilingual, TextStyle & { baseline: number }> = {
  de: { face: 'strong', size: 21, colour: HOUSE_COLOURS.text, baseline: 27 },
  en: { face: 'date', size: 23, colour: HOUSE_COLOURS.gold, baseline: 53 },
};

function captionBand(title: Bilingual): string[] {
  const lines = LANGUAGES.map(language => {
    const text = inLanguage(title, language);
    const style = CAPTIONS[language];
    const width = textWidth(text, style);
    const shrink = Math.min(1, (WIDTH - 32) / width);
    return placed(WIDTH / 2, style.baseline, shrink, lettering(text, -width / 2, 0, style));
  });
  return [rect(0, 0, WIDTH, BAND, HOUSE_COLOURS.page), ...lines];
}

/** Lays `top` over the start of `frame`; both are RGBA. */
function cover(frame: Buffer, top: Buffer): void {
  for (let at = 0; at < top.length; at += 4) {
    const opacity = (top[at + 3] ?? 0) / 255;
    for (let byte = at; opacity > 0 && byte < at + 3; byte++) {
      frame[byte] = (top[byte] ?? 0) * opacity + (frame[byte] ?? 0) * (1 - opacity);
    }
  }
}

/** A silent MP4 that tilts from the roofs down to the street, two pixels a frame. */
export async function makeFilm(
  recipe: DrawingRecipe,
  seed: string,
  title: Bilingual,
): Promise<{ film: Uint8Array; poster: Buffer }> {
  const view = HEIGHT - BAND;
  const scale = (WIDTH / DRAWING_WIDTH) * 1.02;
  const [scene, band, mark] = await Promise.all([
    rasterise(
      WIDTH,
      view + 2 * FRAMES,
      placed((WIDTH - DRAWING_WIDTH * scale) / 2, -22, scale, drawScene(recipe, seed)),
    )
      .raw()
      .toBuffer(),
    rasterise(WIDTH, BAND, captionBand(title)).raw().toBuffer(),
    rasterise(WIDTH, 2 * LABEL_ROW, label(WIDTH / 2, LABEL_ROW, 0.72))
      .raw()
      .toBuffer(),
  ]);
  const frameAt = (index: number): Buffer => {
    const frame = Buffer.concat([
      scene.subarray(2 * index * ROW_BYTES, (2 * index + view) * ROW_BYTES),
      band,
    ]);
    cover(frame.subarray((view - 2 * LABEL_ROW) * ROW_BYTES), mark);
    return frame;
  };

  const encoder = await createH264MP4Encoder();
  Object.assign(encoder, {
    width: WIDTH,
    height: HEIGHT,
    frameRate: FRAME_RATE,
    groupOfPictures: FRAMES,
    quantizationParameter: 24,
    speed: 10,
  });
  encoder.initialize();
  for (let index = 0; index < FRAMES; index++) {
    encoder.addFrameRgba(frameAt(index));
    // Lets the other stand-ins hand their next picture to sharp.
    await setImmediate();
  }
  encoder.finalize();
  const film = mendMp4(encoder.FS.readFile(encoder.outputFilename));
  encoder.delete();

  const raw = { width: WIDTH, height: HEIGHT, channels: 4 } as const;
  return {
    film,
    poster: await sharp(frameAt(FRAMES / 2), { raw })
      .jpeg({ quality: 80 })
      .toBuffer(),
  };
}
