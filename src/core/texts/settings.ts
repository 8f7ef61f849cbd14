import { bothLanguages } from './bothLanguages';

export const settings = bothLanguages({ en: {}, de: {} });
