import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular'
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium'
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold'
import Ionicons from '@expo/vector-icons/Ionicons'

import { fontFamilies } from './typography'

export const fontAssets = {
  [fontFamilies.regular]: IBMPlexSans_400Regular,
  [fontFamilies.medium]: IBMPlexSans_500Medium,
  [fontFamilies.bold]: IBMPlexSans_700Bold,
  ...Ionicons.font,
}
