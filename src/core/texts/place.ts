import { bothLanguages } from './bothLanguages';

export const place = bothLanguages({ en: {}, de: {} });
