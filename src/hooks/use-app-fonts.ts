import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONTS } from '@/constants/theme';

/** Loads the bundled fonts and returns whether loading is over. A failure leaves system fonts. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.heading]: Fraunces_600SemiBold,
    [FONTS.regular]: Nunito_500Medium,
    [FONTS.bold]: Nunito_700Bold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
