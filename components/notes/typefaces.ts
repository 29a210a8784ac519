import { Caveat_400Regular } from '@expo-google-fonts/caveat/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Oxanium_400Regular } from '@expo-google-fonts/oxanium/400Regular';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { useFonts } from 'expo-font';
import { FONTS } from '@/constants/theme';
import type { Typeface } from '@/domain/notes/note';

interface Face {
  name: string;
  family: string;
  file: number;
  /** Evens out how large the faces look at one font size. */
  scale: number;
}

export const FACES: Record<Typeface, Face> = {
  oxanium: { name: 'Oxanium', family: FONTS.regular, file: Oxanium_400Regular, scale: 1 },
  inter: { name: 'Inter', family: 'Inter_400Regular', file: Inter_400Regular, scale: 1 },
  lora: { name: 'Lora', family: 'Lora_400Regular', file: Lora_400Regular, scale: 1.05 },
  spaceMono: {
    name: 'Space Mono',
    family: 'SpaceMono_400Regular',
    file: SpaceMono_400Regular,
    scale: 0.95,
  },
  caveat: { name: 'Caveat', family: 'Caveat_400Regular', file: Caveat_400Regular, scale: 1.4 },
};

/** Loads a typeface when it is first shown. The app's own stands in until then. */
export function useFontFamily(typeface: Typeface): string {
  const { family, file } = FACES[typeface];
  const [isLoaded] = useFonts({ [family]: file });
  return isLoaded ? family : FONTS.regular;
}
