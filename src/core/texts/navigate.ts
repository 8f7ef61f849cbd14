import { bothLanguages } from './bothLanguages';

export const navigate = bothLanguages({
  en: {
    openArQuestion: 'Open AR view?',
    arrivedAt: 'You have reached window {{number}}: {{title}}',
    openAr: 'Open AR view',
    notNow: 'Not now',
  },
  de: {
    openArQuestion: 'AR-Ansicht öffnen?',
    arrivedAt: 'Du hast Zeitfenster {{number}} erreicht: {{title}}',
    openAr: 'AR-Ansicht öffnen',
    notNow: 'Jetzt nicht',
  },
});
