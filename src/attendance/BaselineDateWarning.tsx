import { formatClassCount } from '../common/text'
import { useStudentData } from '../sync/UserSessionContext'
import { formatDate } from '../time/format'
import { useToday } from '../time/useClock'
import { Banner } from '../ui/Banner'
import { type BaselineFormValues, countClassesAddedBeforeToday } from './baselineForm'

type Props = { subjectId: string; values: BaselineFormValues; onUseToday(): void }

/** Current totals that are saved under an earlier date would count the classes since that date twice. */
export function BaselineDateWarning({ subjectId, values, onUseToday }: Props) {
  const today = useToday()
  const addedCount = useStudentData((data) => countClassesAddedBeforeToday(data, subjectId, values, today))
  if (addedCount === 0) return null

  return (
    <Banner
      tone="warning"
      title="Are these today's totals?"
      message={`Rollbell adds the ${formatClassCount(addedCount)} you marked since ${formatDate(values.baselineDate)} on top of them.`}
      action={{ label: 'Use today', onPress: onUseToday }}
    />
  )
}
