import { bothLanguages } from './bothLanguages';

export const saved = bothLanguages({
  en: {
    settings: 'Settings',
    visited: 'Visited windows',
    noVisits: 'Walk to a window, or mark it as visited on its page.',
    showVisited: 'Show visited windows',
    hideVisited: 'Hide visited windows',
    reset: 'Reset progress',
    resetTitle: 'Reset your progress?',
    resetBody:
      'This clears all your visits and any walk you have started. Your routes and bookmarks stay.',
    resetConfirm: 'Reset',
    bookmarks: 'Bookmarks',
    noBookmarksTitle: 'No bookmarks yet',
    noBookmarksBody: 'Select the star on a document, photo or film to keep it here.',
    browse: 'Browse the sources',
  },
  de: {
    settings: 'Einstellungen',
    visited: 'Besuchte Zeitfenster',
    noVisits: 'Geh zu einem Zeitfenster oder markiere es auf seiner Seite als besucht.',
    showVisited: 'Besuchte Zeitfenster zeigen',
    hideVisited: 'Besuchte Zeitfenster ausblenden',
    reset: 'Fortschritt zurücksetzen',
    resetTitle: 'Fortschritt zurücksetzen?',
    resetBody:
      'Das löscht alle deine Besuche und einen begonnenen Rundgang. Deine Routen und Lesezeichen bleiben.',
    resetConfirm: 'Zurücksetzen',
    bookmarks: 'Lesezeichen',
    noBookmarksTitle: 'Noch keine Lesezeichen',
    noBookmarksBody: 'Wähle den Stern bei einem Dokument, Foto oder Film, um es hier abzulegen.',
    browse: 'Quellen ansehen',
  },
});
