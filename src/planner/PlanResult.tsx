import { formatPercent } from '../attendance/attendanceText'
import { SubjectFigures } from '../attendance/SubjectFigures'
import { formatClassCount } from '../common/text'
import { Banner } from '../ui/Banner'
import { Chip } from '../ui/Chip'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { SwitchRow } from '../ui/SwitchRow'
import type { SubjectForecast } from './forecast'

type Props = {
  forecasts: SubjectForecast[]
  attendsOtherClasses: boolean
  onAttendsOtherClassesChange(value: boolean): void
  onClear(): void
}

export function PlanResult({ forecasts, attendsOtherClasses, onAttendsOtherClassesChange, onClear }: Props) {
  if (forecasts.length === 0) {
    return (
      <Banner
        tone="neutral"
        icon="bulb-outline"
        message="Tick the classes you might miss, on as many days as you like, to see where each subject would end up."
      />
    )
  }

  const totalMissedCount = forecasts.reduce((sum, { missedCount }) => sum + missedCount, 0)
  return (
    <>
      <SectionLabel
        title={`If you miss ${formatClassCount(totalMissedCount)}`}
        trailing={<Chip label="Clear" icon="close" tone="neutral" onPress={onClear} />}
      />
      <RowGroup>
        {forecasts.map(({ current, missedCount, result }) => (
          <SubjectFigures
            key={current.subject.id}
            testID="forecast"
            subject={current.subject}
            summary={result}
            caption={`Now ${formatPercent(current.attendancePercent)} · missing ${missedCount}`}
          />
        ))}
        <SwitchRow
          title="I'll attend the rest"
          subtitle="Counts your other classes as attended, up to the last day you miss"
          value={attendsOtherClasses}
          onValueChange={onAttendsOtherClassesChange}
        />
      </RowGroup>
    </>
  )
}
