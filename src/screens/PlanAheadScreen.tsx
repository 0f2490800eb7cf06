import { useState } from 'react'

import type { StackScreenProps } from '../navigation/routeParams'
import { MissedClassPicker } from '../planner/MissedClassPicker'
import { PlanResult } from '../planner/PlanResult'
import { TermOutlookList } from '../planner/TermOutlookList'
import type { Occurrence } from '../timetable/occurrences'
import { Screen } from '../ui/Screen'
import { SegmentedControl, type SegmentedOption } from '../ui/SegmentedControl'

type PlannerView = 'absences' | 'term'

const VIEW_OPTIONS: SegmentedOption<PlannerView>[] = [
  { value: 'absences', label: 'What if' },
  { value: 'term', label: 'Rest of term' },
]

export function PlanAheadScreen({ navigation, route }: StackScreenProps<'PlanAhead'>) {
  const [view, setView] = useState<PlannerView>('absences')
  const [missedClasses, setMissedClasses] = useState<Occurrence[]>([])
  const [attendsOtherClasses, setAttendsOtherClasses] = useState(false)

  return (
    <Screen title="Plan ahead" subtitle="Nothing here changes your attendance" onBack={navigation.goBack}>
      <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      {view === 'term' ? (
        <TermOutlookList />
      ) : (
        <>
          <MissedClassPicker
            initialSubjectId={route.params?.subjectId}
            missedClasses={missedClasses}
            onChange={setMissedClasses}
          />
          <PlanResult
            plan={{ missedClasses, attendsOtherClasses }}
            onAttendsOtherClassesChange={setAttendsOtherClasses}
            onClear={() => setMissedClasses([])}
          />
        </>
      )}
    </Screen>
  )
}
