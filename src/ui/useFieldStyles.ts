import { createStylesHook } from '../theme/createStylesHook'
import { borderWidths, radii, sizes, spacing } from '../theme/tokens'

export const useFieldStyles = createStylesHook(({ colors }) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: borderWidths.focus,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.tones.accent.graphic },
  invalid: { borderColor: colors.tones.danger.graphic },
}))
