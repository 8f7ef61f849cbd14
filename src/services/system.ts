import { getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import { firstSpokenLanguage, type Language } from '../core/language';

export function deviceLanguage(): Language {
  return firstSpokenLanguage(getLocales().map(locale => locale.languageCode));
}

/** iOS is "inactive" under a permission prompt or Control Centre; that still counts as in front. */
export function watchForeground(onChange: (inForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state !== 'inactive') onChange(state === 'active');
  });
  return () => subscription.remove();
}

/** Screen readers and hyphenation in a browser go by the page's language. */
export function declarePageLanguage(language: Language): void {
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
