import { bothLanguages } from './bothLanguages';

export const saved = bothLanguages({ en: {}, de: {} });
