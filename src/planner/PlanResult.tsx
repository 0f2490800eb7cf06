import { formatClassCount, formatCount } from '../common/text'
import { useStudentData } from '../sync/UserSessionContext'
import { useNow } from '../time/useClock'
import { Banner } from '../ui/Banner'
import { Chip } from '../ui/Chip'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { SwitchRow } from '../ui/SwitchRow'
import { type AbsencePlan, forecastAttendance } from './forecast'
import { ForecastRow } from './ForecastRow'

type Props = { plan: AbsencePlan; onAttendsOtherClassesChange(value: boolean): void; onClear(): void }

export function PlanResult({ plan, onAttendsOtherClassesChange, onClear }: Props) {
  const data = useStudentData((studentData) => studentData)
  const forecasts = forecastAttendance(data, useNow(), plan)
  if (forecasts.length === 0) {
    return (
      <Banner
        tone="neutral"
        icon="bulb-outline"
        message="Tick the classes you might miss, on as many days as you like, to see where each subject would end up."
      />
    )
  }

  const { goalPercent } = data.account.settings
  const missedCount = forecasts.reduce((sum, forecast) => sum + forecast.missedCount, 0)
  const belowGoalCount = forecasts.filter(({ result }) => result.hint.kind !== 'canMiss').length
  return (
    <>
      <SectionLabel
        title={`If you miss ${formatClassCount(missedCount)}`}
        trailing={<Chip label="Clear" icon="close" tone="neutral" onPress={onClear} />}
      />
      {belowGoalCount > 0 ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={`${formatCount(belowGoalCount, 'subject')} would be below your ${goalPercent}% goal`}
        />
      ) : (
        <Banner
          tone="accent"
          icon="checkmark-circle-outline"
          message={`You would still meet your ${goalPercent}% goal`}
        />
      )}
      <RowGroup>
        {forecasts.map((forecast) => (
          <ForecastRow key={forecast.current.subject.id} forecast={forecast} goalPercent={goalPercent} />
        ))}
        <SwitchRow
          title="I'll attend the rest"
          subtitle="Counts your other classes as attended, up to the last day you miss"
          value={plan.attendsOtherClasses}
          onValueChange={onAttendsOtherClassesChange}
        />
      </RowGroup>
    </>
  )
}
