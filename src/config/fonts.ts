import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';

/** Imported by subpath, so that only these files are bundled. The keys are the family names in `theme.fonts`. */
export const BUNDLED_FONTS: Record<string, FontSource> = {
  Barlow_400Regular,
  Barlow_600SemiBold,
  BarlowCondensed_600SemiBold,
  ...Ionicons.font,
};
