import { bothLanguages } from './bothLanguages';

export const navigate = bothLanguages({ en: {}, de: {} });
