import { useState } from 'react'

import { calculateAttendanceSummary } from '../attendance/attendanceSummary'
import { formatPercent } from '../attendance/attendanceText'
import { type CarryOverOffer, createCarryOverWrites } from '../campus/carryOver'
import { useCarryOverOffers } from '../campus/useCarryOverOffers'
import { formatCount, joinDetails } from '../common/text'
import type { StackScreenProps } from '../navigation/routeParams'
import { useEnqueueWrites } from '../sync/useEnqueueWrites'
import { useStudentData } from '../sync/UserSessionContext'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { ListRow } from '../ui/ListRow'
import { ListScreen } from '../ui/ListScreen'
import { SubjectStripe } from '../ui/SubjectStripe'
import { Text } from '../ui/Text'
import { useToast } from '../ui/ToastProvider'

function describeTotals({ totals: { attendedCount, heldCount } }: CarryOverOffer, goalPercent: number): string {
  const counts = { presentCount: attendedCount, absentCount: heldCount - attendedCount }
  const { attendancePercent } = calculateAttendanceSummary({ ...counts, goalPercent })
  return joinDetails(`${attendedCount}/${heldCount} attended`, formatPercent(attendancePercent))
}

export function CarryOverScreen({ navigation }: StackScreenProps<'CarryOver'>) {
  const { showToast } = useToast()
  const enqueueWrites = useEnqueueWrites()
  const goalPercent = useStudentData(({ account }) => account.settings.goalPercent)
  const { offers: currentOffers, declineOffers } = useCarryOverOffers()
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([])
  // Accepting withdraws the offers at once, and the list must not empty itself while the screen slides away.
  const [submittedOffers, setSubmittedOffers] = useState<CarryOverOffer[] | null>(null)
  const offers = submittedOffers ?? currentOffers
  const checkedOffers = offers.filter(({ subject }) => !uncheckedIds.includes(subject.id))

  function toggleSubject(subjectId: string): void {
    setUncheckedIds((ids) => (ids.includes(subjectId) ? ids.filter((id) => id !== subjectId) : [...ids, subjectId]))
  }

  async function submitChoice(): Promise<void> {
    setSubmittedOffers(offers)
    const isSaved = await enqueueWrites((data, nowMs) => createCarryOverWrites(data, checkedOffers, nowMs))
    if (!isSaved) return setSubmittedOffers(null)
    if (checkedOffers.length > 0) showToast({ message: 'Your attendance is carried over.' })
    navigation.goBack()
    await declineOffers(offers.filter((offer) => !checkedOffers.includes(offer)))
  }

  const footer = (
    <>
      <Button
        label={checkedOffers.length > 0 ? `Carry over ${formatCount(checkedOffers.length, 'subject')}` : 'Start fresh'}
        loading={submittedOffers !== null}
        onPress={() => void submitChoice()}
      />
      <Button variant="text" label="Decide later" onPress={navigation.goBack} />
    </>
  )

  return (
    <ListScreen
      title="Keep your attendance"
      subtitle="From your earlier timetable"
      onBack={navigation.goBack}
      listHeader={
        offers.length > 0 && (
          <Text variant="callout" tone="muted">
            These subjects are in your new timetable too. Each one you tick continues from its totals. Your earlier
            history stays either way.
          </Text>
        )
      }
      sections={[{ key: 'offers', data: offers }]}
      keyExtractor={({ subject }) => subject.id}
      renderRow={(offer) => (
        <ListRow
          leading={<SubjectStripe colour={offer.subject.colour} />}
          title={offer.subject.name}
          subtitle={describeTotals(offer, goalPercent)}
          selection="checkbox"
          selected={checkedOffers.includes(offer)}
          onPress={() => toggleSubject(offer.subject.id)}
        />
      )}
      emptyState={<EmptyState icon="checkmark-done" title="Nothing left to carry over" />}
      listFooter={
        <Text variant="caption" tone="muted">
          If a subject has another name here, open it in Attendance and enter its totals under “Match college record”.
        </Text>
      }
      footer={offers.length > 0 && footer}
    />
  )
}
