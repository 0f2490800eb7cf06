import { useState } from 'react'

import { GroupPrompt } from '../campus/GroupPrompt'
import type { StackScreenProps } from '../navigation/routeParams'
import { forecastAttendance } from '../planner/forecast'
import { MissedClassPicker } from '../planner/MissedClassPicker'
import { PlanResult } from '../planner/PlanResult'
import { PlanVerdict } from '../planner/PlanVerdict'
import { TermOutlookList } from '../planner/TermOutlookList'
import { useStudentData } from '../sync/UserSessionContext'
import { useNow } from '../time/useClock'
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
  const data = useStudentData((studentData) => studentData)
  const forecasts = forecastAttendance(data, useNow(), { missedClasses, attendsOtherClasses })
  // The verdict is pinned, because a full day's classes push the figures off the screen.
  const footer = view === 'absences' && forecasts.length > 0 ? <PlanVerdict forecasts={forecasts} /> : undefined

  return (
    <Screen
      title="Plan ahead"
      subtitle="Nothing here changes your attendance"
      onBack={navigation.goBack}
      footer={footer}
    >
      <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      <GroupPrompt />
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
            forecasts={forecasts}
            attendsOtherClasses={attendsOtherClasses}
            onAttendsOtherClassesChange={setAttendsOtherClasses}
            onClear={() => setMissedClasses([])}
          />
        </>
      )}
    </Screen>
  )
}
