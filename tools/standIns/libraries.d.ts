// The parts in use of two libraries that ship no types.

declare module 'opentype.js' {
  export interface PathCommand {
    type: 'M' | 'L' | 'Q' | 'Z';
    x?: number;
    y?: number;
    x1?: number;
    y1?: number;
  }
  export interface Glyph {
    advanceWidth: number;
    path: { commands: PathCommand[] };
  }
  export interface Font {
    unitsPerEm: number;
    charToGlyph(character: string): Glyph;
    getKerningValue(left: Glyph, right: Glyph): number;
  }
  export function parse(file: Uint8Array): Font;
}

declare module '@echogarden/espeak-ng-emscripten' {
  interface Speaker {
    set_voice(name: string): void;
    set_rate(wordsPerMinute: number): void;
    get_samplerate(): number;
    synthesize(ssml: string, onSamples: (samples: Int16Array) => void): void;
  }
  export default function load(): Promise<{ eSpeakNGWorker: new () => Speaker }>;
}
