import type { ReactNode } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStylesHook } from '../theme/createStylesHook'
import { sizes } from '../theme/tokens'
import { ScreenFooter } from './ScreenFooter'
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader'
import { useBottomInset } from './useBottomInset'

export type ScreenFrameProps = Partial<ScreenHeaderProps> & { footer?: ReactNode; testID?: string }

type Props = ScreenFrameProps & { extendsUnderStatusBar?: boolean; children: ReactNode }

/** The safe areas, pinned header and pinned footer around a body that does its own scrolling. */
export function ScreenFrame({ title, footer, testID, extendsUnderStatusBar, children, ...headerProps }: Props) {
  const styles = useStyles()
  const { top, left, right } = useSafeAreaInsets()
  const bottomInset = useBottomInset()

  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms use padding.
  // The negative offset lets the keyboard cover the bottom inset that the footer already has.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      testID={testID}
      style={[styles.screen, { paddingTop: extendsUnderStatusBar ? 0 : top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.column}>
        {title !== undefined && <ScreenHeader {...headerProps} title={title} />}
        {children}
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </View>
    </KeyboardAvoidingView>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
}))
