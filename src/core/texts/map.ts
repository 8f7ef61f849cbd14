import { bothLanguages } from './bothLanguages';

export const map = bothLanguages({ en: {}, de: {} });
