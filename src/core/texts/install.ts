import { bothLanguages } from './bothLanguages';

export const install = bothLanguages({ en: {}, de: {} });
