import { useState } from 'react'

import { MarkAllChip } from '../attendance/MarkAllChip'
import { MarkAllSheet } from '../attendance/MarkAllSheet'
import { OccurrenceRow } from '../attendance/OccurrenceRow'
import { groupOccurrences } from '../attendance/unmarkedOccurrences'
import { useCatchUpList } from '../attendance/useCatchUpList'
import { GroupPrompt } from '../campus/GroupPrompt'
import { formatClassCount } from '../common/text'
import type { StackScreenProps } from '../navigation/routeParams'
import { getRecordKey } from '../sync/recordIndex'
import { useStudentData } from '../sync/UserSessionContext'
import { formatDate } from '../time/format'
import { needsGroupChoice, selectSchedule } from '../timetable/schedule'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { ListScreen } from '../ui/ListScreen'

export function CatchUpScreen({ navigation, route }: StackScreenProps<'CatchUp'>) {
  const { occurrences, isUnmarked } = useCatchUpList(route.params?.subjectId)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const unmarkedOccurrences = occurrences.filter(isUnmarked)
  const unmarkedCount = unmarkedOccurrences.length
  const showsGroupPrompt = useStudentData((data) => needsGroupChoice(selectSchedule(data))) && unmarkedCount > 0

  const days = unmarkedCount > 0 ? groupOccurrences(occurrences, ({ date }) => date).reverse() : []
  const sections = days.map(([date, data]) => ({
    key: date,
    title: formatDate(date, 'long'),
    trailing: data.length > 1 && (
      <MarkAllChip
        aria-label={`Mark all of ${formatDate(date, 'long')}`}
        unmarkedOccurrences={data.filter(isUnmarked)}
      />
    ),
    data,
  }))

  return (
    <>
      <ListScreen
        title="Catch up"
        subtitle={unmarkedCount > 0 ? `${formatClassCount(unmarkedCount)} not marked, so not counted` : undefined}
        onBack={navigation.goBack}
        listHeader={showsGroupPrompt && <GroupPrompt />}
        sections={sections}
        keyExtractor={getRecordKey}
        renderRow={(occurrence) => <OccurrenceRow occurrence={occurrence} />}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            title="All caught up"
            message="Nothing is left to mark here."
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
        }
        footer={
          unmarkedCount > 1 && (
            <Button label={`Mark all ${unmarkedCount}`} icon="checkmark-done" onPress={() => setIsSheetOpen(true)} />
          )
        }
      />
      {isSheetOpen && <MarkAllSheet occurrences={unmarkedOccurrences} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
