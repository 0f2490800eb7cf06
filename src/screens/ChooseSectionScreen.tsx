import type { EntryCreation } from '../campus/AddEntrySheet'
import { createSectionLevel, describeDeparture } from '../campus/campusLevels'
import { CampusList } from '../campus/CampusList'
import { SuccessorSheet } from '../campus/SuccessorSheet'
import { useChangeTimetable } from '../campus/useChangeTimetable'
import type { StackScreenProps } from '../navigation/routeParams'
import { useStudentData } from '../sync/UserSessionContext'

const MAINTAINER_EXPLANATION = "You'll be its maintainer: you add the timetable, and everyone who joins gets it."

export function ChooseSectionScreen({ navigation, route }: StackScreenProps<'ChooseSection'>) {
  const { college, batch } = route.params
  const departure = useStudentData(({ account }) => describeDeparture(account))
  const change = useChangeTimetable()
  const creation: EntryCreation = {
    ...change,
    explanation: departure ? `${MAINTAINER_EXPLANATION} ${departure}` : MAINTAINER_EXPLANATION,
    submitLabel: 'Save and join',
    submit: (name) => change.moveTo({ batchId: batch.id, name }),
  }

  return (
    <>
      <CampusList
        level={createSectionLevel(batch.id)}
        subtitle={batch.name}
        creation={creation}
        isCoveredBySheet={change.isChoosingSuccessor}
        onBack={navigation.goBack}
        onSelect={(section) => navigation.navigate('SectionPreview', { college, batch, section })}
      />
      <SuccessorSheet change={change} />
    </>
  )
}
