import { View } from 'react-native'

import { useTheme } from '../theme/ThemeProvider'
import { borderWidths } from '../theme/tokens'

export function Divider() {
  const { colors } = useTheme()
  return <View style={{ height: borderWidths.regular, backgroundColor: colors.border }} />
}
