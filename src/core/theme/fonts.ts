import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SourceSerif4_400Regular_Italic } from '@expo-google-fonts/source-serif-4/400Regular_Italic';
import { SourceSerif4_500Medium } from '@expo-google-fonts/source-serif-4/500Medium';

import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.serif]: SourceSerif4_500Medium,
  [fontFamilies.serifItalic]: SourceSerif4_400Regular_Italic,
  [fontFamilies.sans]: Inter_400Regular,
  [fontFamilies.sansSemiBold]: Inter_600SemiBold,
  [fontFamilies.mono]: IBMPlexMono_400Regular,
};
