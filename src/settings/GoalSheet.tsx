import { useState } from 'react'

import { useUpdateSettings } from '../sync/useEnqueueWrites'
import { Button } from '../ui/Button'
import { SegmentedControl } from '../ui/SegmentedControl'
import { Sheet } from '../ui/Sheet'
import { Stepper } from '../ui/Stepper'

const COMMON_GOALS = [65, 75, 80, 85].map((value) => ({ value, label: `${value}%` }))

export function GoalSheet({ initialGoalPercent, onClose }: { initialGoalPercent: number; onClose: () => void }) {
  const [goalPercent, setGoalPercent] = useState(initialGoalPercent)
  const updateSettings = useUpdateSettings()

  function saveGoal(): void {
    void updateSettings({ goalPercent })
    onClose()
  }

  return (
    <Sheet
      visible
      title="Attendance goal"
      subtitle="The least your college asks for. Rollbell uses it to tell you how many classes you can miss."
      footer={<Button label="Save" onPress={saveGoal} />}
      onClose={onClose}
    >
      <SegmentedControl label="Common goals" options={COMMON_GOALS} value={goalPercent} onChange={setGoalPercent} />
      <Stepper
        label="Goal"
        unit="%"
        min={1}
        max={100}
        value={goalPercent}
        hint={goalPercent === 100 ? 'At 100%, one absence puts the goal out of reach.' : undefined}
        onChange={setGoalPercent}
      />
    </Sheet>
  )
}
