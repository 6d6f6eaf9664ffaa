import { Manrope_300Light } from '@expo-google-fonts/manrope/300Light';
import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';

/** The argument of expo-font's `useFonts`. Subpath imports keep unused weights out of the bundle. */
export const FONT_ASSETS = {
  Manrope_300Light,
  Manrope_400Regular,
  Manrope_500Medium,
  Manrope_600SemiBold,
  ...Ionicons.font,
};
