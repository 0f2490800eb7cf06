import { useNavigation } from '@react-navigation/native'

import { joinDetails } from '../common/text'
import { Pressable } from '../ui/Pressable'
import { formatHint, formatPercent } from './attendanceText'
import type { SubjectAttendance } from './subjectAttendance'
import { SubjectFigures } from './SubjectFigures'

type Props = {
  attendance: SubjectAttendance
  unmarkedCount?: number
  /** False for a subject that the student no longer takes. */
  showsHint?: boolean
}

/** One subject's figures. A tap opens its history. */
export function SubjectRow({ attendance, unmarkedCount = 0, showsHint = true }: Props) {
  const navigation = useNavigation()
  const { subject, attendancePercent, hint, presentCount, heldCount } = attendance
  const unmarkedText = unmarkedCount > 0 && `${unmarkedCount} not marked`
  const countText = heldCount > 0 ? `${presentCount}/${heldCount} attended` : 'No classes counted yet'
  const spokenFigures = heldCount > 0 && `${formatPercent(attendancePercent)}, ${presentCount} of ${heldCount} attended`

  return (
    <Pressable
      aria-label={joinDetails(subject.name, spokenFigures || countText, showsHint && formatHint(hint), unmarkedText)}
      onPress={() => navigation.navigate('SubjectHistory', { subjectId: subject.id })}
    >
      <SubjectFigures
        subject={subject}
        summary={attendance}
        caption={countText}
        warning={unmarkedText}
        showsHint={showsHint}
      />
    </Pressable>
  )
}
