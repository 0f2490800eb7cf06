import type { ThemePreference } from '../api/generated/types.gen'
import { useUpdateSettings } from '../sync/useEnqueueWrites'
import { useStudentData } from '../sync/UserSessionContext'
import { SectionLabel } from '../ui/SectionLabel'
import { SegmentedControl, type SegmentedOption } from '../ui/SegmentedControl'

const THEME_OPTIONS: SegmentedOption<ThemePreference>[] = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
]

export function AppearanceSettings() {
  const theme = useStudentData(({ account }) => account.settings.theme)
  const updateSettings = useUpdateSettings()

  return (
    <>
      <SectionLabel title="Appearance" />
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => void updateSettings({ theme: value })}
      />
    </>
  )
}
