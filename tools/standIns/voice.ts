import type { Language } from '../../src/core/language';

const VOICES: Record<Language, string> = { de: 'de', en: 'en-gb' };
const WORDS_PER_MINUTE = 155;
/** The lowest rate at which the encoder keeps the voice's 22 kHz; its resampling is very slow. */
const KILOBITS = 32;

/** The synthesiser reads SSML, so a tour's text must be escaped. */
const asSsml = (text: string): string =>
  text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n\s*\n/g, ' <break time="700ms"/> ');

/** A mono MP3. */
export async function makeVoice(language: Language, text: string): Promise<Buffer> {
  const { default: loadSynthesiser } = await import('@echogarden/espeak-ng-emscripten');
  const { Mp3Encoder } = await import('@breezystack/lamejs');
  // A used synthesiser carries state from its last text, and would give other bytes.
  const speaker = new (await loadSynthesiser()).eSpeakNGWorker();
  speaker.set_voice(VOICES[language]);
  speaker.set_rate(WORDS_PER_MINUTE);
  const encoder = new Mp3Encoder(1, speaker.get_samplerate(), KILOBITS);
  const pieces: Buffer[] = [];
  speaker.synthesize(asSsml(text), samples => {
    pieces.push(Buffer.from(encoder.encodeBuffer(samples)));
  });
  return Buffer.concat([...pieces, Buffer.from(encoder.flush())]);
}
