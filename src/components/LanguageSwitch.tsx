import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LANGUAGES } from '../core/language';
import { useWording } from '../shared/useWording';
import { savePrefs } from '../stores/prefsStore';
import { Chip } from './ui/Chip';

// Each language is named in itself, for someone who cannot read the current one.
const NAMES = { de: 'Deutsch', en: 'English' };

export function LanguageSwitch(): ReactNode {
  const { t, language: current } = useWording();
  return (
    <View role="radiogroup" aria-label={t('common.language')} className="flex-row flex-wrap gap-2">
      {LANGUAGES.map(language => (
        <Chip
          key={language}
          role="radio"
          label={NAMES[language]}
          selected={language === current}
          onPress={() => void savePrefs({ language })}
        />
      ))}
    </View>
  );
}
