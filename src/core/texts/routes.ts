import { bothLanguages } from './bothLanguages';

export const routes = bothLanguages({ en: {}, de: {} });
