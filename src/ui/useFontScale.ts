import { useWindowDimensions } from 'react-native'

import { maxFontScales } from '../theme/typography'

/** The factor by which `Text` is enlarged, for sizing a box that holds text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, maxFontScales.regular)
}
