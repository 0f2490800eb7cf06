import { useWindowDimensions } from 'react-native'

import { useFontScale } from './useFontScale'

/** In points at the default text size. Below it, a column beside a row's title forces breaks inside words. */
const SIDE_BY_SIDE_MIN_WIDTH = 240

/** Whether enlarged text leaves a row too narrow for two columns of text. */
export function useNeedsStackedLayout(): boolean {
  return useWindowDimensions().width / useFontScale() < SIDE_BY_SIDE_MIN_WIDTH
}
