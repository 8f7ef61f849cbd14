import { bothLanguages } from './bothLanguages';

export const sources = bothLanguages({ en: {}, de: {} });
