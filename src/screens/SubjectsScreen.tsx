import { useState } from 'react'

import type { Subject } from '../api/generated/types.gen'
import { formatClassCount, formatCount, joinDetails } from '../common/text'
import type { StackScreenProps } from '../navigation/routeParams'
import { useStudentData } from '../sync/UserSessionContext'
import { selectTimetable } from '../timetable/schedule'
import { SubjectSheet } from '../timetable/SubjectSheet'
import { createDraft } from '../timetable/timetableDraft'
import { EmptyState } from '../ui/EmptyState'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { Screen } from '../ui/Screen'
import { SubjectStripe } from '../ui/SubjectStripe'

export function SubjectsScreen({ navigation }: StackScreenProps<'Subjects'>) {
  const { subjects, slots } = createDraft(useStudentData(selectTimetable))
  const [editedSubject, setEditedSubject] = useState<Subject | null>(null)

  function describeSubject({ id, code }: Subject): string {
    const classCount = slots.filter(({ subjectId }) => subjectId === id).length
    return joinDetails(code, classCount > 0 ? `${formatClassCount(classCount)} on the timetable` : 'No weekly classes')
  }

  return (
    <Screen title="Subjects" subtitle={formatCount(subjects.length, 'subject')} onBack={navigation.goBack}>
      {subjects.length === 0 ? (
        <EmptyState icon="book-outline" title="No subjects yet" message="Add a class and its subject appears here." />
      ) : (
        <RowGroup>
          {subjects.map((subject) => (
            <ListRow
              key={subject.id}
              title={subject.name}
              subtitle={describeSubject(subject)}
              leading={<SubjectStripe colour={subject.colour} />}
              onPress={() => setEditedSubject(subject)}
            />
          ))}
        </RowGroup>
      )}
      {editedSubject && <SubjectSheet subject={editedSubject} onClose={() => setEditedSubject(null)} />}
    </Screen>
  )
}
