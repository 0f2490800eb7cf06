import { Modal } from 'react-native'

import { ThemeProvider, useTheme } from '../theme/ThemeProvider'
import { SheetPanel, type SheetPanelProps } from './SheetPanel'

type SheetProps = SheetPanelProps & { visible: boolean }

export function Sheet({ visible, ...panelProps }: SheetProps) {
  const { colorScheme } = useTheme()
  // There is no exit animation, because iOS cannot present a modal while another is being dismissed.
  if (!visible) return null

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      {/* A sheet that is rendered inside a HeroCard must not inherit the hero colours. */}
      <ThemeProvider colorScheme={colorScheme}>
        <SheetPanel {...panelProps} />
      </ThemeProvider>
    </Modal>
  )
}
