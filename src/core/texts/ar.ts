import { bothLanguages } from './bothLanguages';

export const ar = bothLanguages({ en: {}, de: {} });
