import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { InstrumentSerif_400Regular_Italic } from '@expo-google-fonts/instrument-serif/400Regular_Italic';
import { MontserratAlternates_600SemiBold } from '@expo-google-fonts/montserrat-alternates/600SemiBold';
import { MontserratAlternates_700Bold } from '@expo-google-fonts/montserrat-alternates/700Bold';
import { loadAsync } from 'expo-font';
import { typefaces } from '../core/tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [typefaces.display]: MontserratAlternates_700Bold,
    [typefaces.label]: MontserratAlternates_600SemiBold,
    [typefaces.body]: DMSans_400Regular,
    [typefaces.strong]: DMSans_600SemiBold,
    [typefaces.caption]: InstrumentSerif_400Regular_Italic,
  });
}
