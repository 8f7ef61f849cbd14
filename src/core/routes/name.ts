export const NAME_LIMIT = 60;

/** Far above the longest emoji. It stops a name of one letter under endless accents. */
const CODE_UNITS_PER_CHARACTER = 32;

// Hermes has no Intl.Segmenter. A character is a flag or one code point, with all that clings to it:
// accents, variation selectors, skin tones, flag tags and joined emoji.
const CHARACTER =
  /(?:[\u{1F1E6}-\u{1F1FF}]{2}|[^])(?:\u200D\p{Extended_Pictographic}|[\p{M}\p{Emoji_Modifier}\u200C\u200D\u{E0020}-\u{E007F}])*/gu;
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

export type NameProblem = 'blank' | 'tooLong';

const charactersOf = (text: string): string[] => text.match(CHARACTER) ?? [];

/** Spaces around the name do not count. */
export function nameProblem(typed: string): NameProblem | undefined {
  const name = typed.trim();
  if (name.length > NAME_LIMIT * CODE_UNITS_PER_CHARACTER) return 'tooLong';
  if (!VISIBLE.test(name)) return 'blank';
  return charactersOf(name).length > NAME_LIMIT ? 'tooLong' : undefined;
}

/** The name with `suffix`, shortened where both would pass the limit. */
export function nameOfCopy(name: string, suffix: string): string {
  const room = NAME_LIMIT - charactersOf(` ${suffix}`).length;
  const characters = charactersOf(name);
  const kept = characters.length > room ? `${characters.slice(0, room - 1).join('')}…` : name;
  return `${kept} ${suffix}`;
}
