import { parentPort } from 'node:worker_threads';
import type { Language } from '../../src/core/language';
import type { Speech } from './request';

const VOICES: Record<Language, string> = { de: 'de', en: 'en-gb' };
const WORDS_PER_MINUTE = 155;
const SAMPLE_RATE = 16_000;
const KILOBITS = 24;

/** The synthesiser reads SSML, so a tour's text must be escaped. */
const asSsml = (text: string): string =>
  text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n\s*\n/g, ' <break time="700ms"/> ');

/** The encoder can resample too, but takes three times as long with it. */
function resampled(samples: Int16Array, rate: number): Int16Array {
  const step = rate / SAMPLE_RATE;
  return new Int16Array(Math.floor(samples.length / step)).map((_, index) => {
    const before = Math.floor(index * step);
    const share = index * step - before;
    return (samples[before] ?? 0) * (1 - share) + (samples[before + 1] ?? 0) * share;
  });
}

async function speak({ language, text }: Speech): Promise<Int16Array> {
  const { default: loadSynthesiser } = await import('@echogarden/espeak-ng-emscripten');
  // A used synthesiser carries state from its last text, and would give other bytes.
  const speaker = new (await loadSynthesiser()).eSpeakNGWorker();
  speaker.set_voice(VOICES[language]);
  speaker.set_rate(WORDS_PER_MINUTE);
  const pieces: Uint8Array[] = [];
  speaker.synthesize(asSsml(text), samples => {
    pieces.push(new Uint8Array(samples.buffer));
  });
  const samples = new Int16Array(new Uint8Array(Buffer.concat(pieces)).buffer);
  return resampled(samples, speaker.get_samplerate());
}

parentPort?.on('message', async (speech: Speech) => {
  const { Mp3Encoder } = await import('@breezystack/lamejs');
  const encoder = new Mp3Encoder(1, SAMPLE_RATE, KILOBITS);
  const body = Buffer.from(encoder.encodeBuffer(await speak(speech)));
  parentPort?.postMessage(Buffer.concat([body, Buffer.from(encoder.flush())]));
});
