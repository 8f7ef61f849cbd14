import type { Language } from '../language';

interface DateWords {
  months: readonly string[];
  about: string;
  afterDay: string;
}

export const dateWords: Record<Language, DateWords> = {
  de: {
    months:
      'Januar Februar März April Mai Juni Juli August September Oktober November Dezember'.split(
        ' ',
      ),
    about: 'um',
    afterDay: '.',
  },
  en: {
    months:
      'January February March April May June July August September October November December'.split(
        ' ',
      ),
    about: 'about',
    afterDay: '',
  },
};
