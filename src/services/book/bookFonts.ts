import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import type { EmbeddedFont } from './bookTypes';
import { readFontDataUri } from './readFontDataUri';

/** The keys are the family names in `theme.fonts`. */
const FONT_MODULES = { Barlow_400Regular, Barlow_600SemiBold, BarlowCondensed_600SemiBold };

/** The print engine cannot use the fonts that the app has loaded, so the book embeds them. */
export function loadBookFonts(): Promise<EmbeddedFont[]> {
  return Promise.all(
    Object.entries(FONT_MODULES).map(async ([family, fontModule]) => ({
      family,
      dataUri: await readFontDataUri(fontModule),
    })),
  );
}
