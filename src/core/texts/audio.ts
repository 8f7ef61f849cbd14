import { bothLanguages } from './bothLanguages';

export const audio = bothLanguages({ en: {}, de: {} });
