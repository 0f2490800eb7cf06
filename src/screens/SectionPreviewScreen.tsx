import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { getSectionTimetable } from '../api/generated/sdk.gen'
import { formatSectionLabel } from '../campus/campusLevels'
import { JoinButton } from '../campus/JoinButton'
import { LoadError } from '../campus/LoadError'
import { createWeekPreview, type PreviewClass } from '../campus/weekPreview'
import { formatClassCount, formatCount, joinDetails } from '../common/text'
import type { StackScreenProps } from '../navigation/routeParams'
import { useUserSession } from '../sync/UserSessionContext'
import { spacing } from '../theme/tokens'
import { formatWeekday } from '../time/format'
import { useTimeFormat } from '../time/useClock'
import { describeSlotDetails } from '../timetable/slotText'
import { EmptyState } from '../ui/EmptyState'
import { HeroCard } from '../ui/HeroCard'
import { ListScreen } from '../ui/ListScreen'
import { SkeletonRows } from '../ui/SkeletonRows'
import { Text } from '../ui/Text'
import { TimeRow } from '../ui/TimeRow'

export function SectionPreviewScreen({ navigation, route }: StackScreenProps<'SectionPreview'>) {
  const { college, batch, section } = route.params
  const { client } = useUserSession()
  const { formatTime } = useTimeFormat()
  const query = useQuery({
    queryKey: ['sectionPreview', section.id],
    async queryFn() {
      const timetable = await getSectionTimetable({ client, path: { sectionId: section.id } })
      return timetable ? createWeekPreview(timetable) : null
    },
  })
  const preview = query.data

  function renderClass({ slot, subject }: PreviewClass): ReactNode {
    return (
      <TimeRow
        start={formatTime(slot.start)}
        end={formatTime(slot.end)}
        colour={subject.colour}
        title={subject.name}
        subtitle={describeSlotDetails(slot)}
      />
    )
  }

  function renderEmptyState(): ReactNode {
    if (query.isPending) return <SkeletonRows />
    if (query.isError) {
      return <LoadError title="Couldn't load this week" error={query.error} onRetry={() => void query.refetch()} />
    }
    return (
      <EmptyState
        icon="calendar-outline"
        title="No timetable yet"
        message="You can still join. The classes appear as soon as a maintainer adds them."
      />
    )
  }

  return (
    <ListScreen
      title="Is this your week?"
      subtitle="Check it before you join"
      onBack={navigation.goBack}
      listHeader={
        <HeroCard style={styles.summary}>
          <Text variant="caption">{college.name}</Text>
          <Text variant="title">{formatSectionLabel(batch.name, section.name)}</Text>
          {preview?.classCount ? (
            <Text variant="callout">
              {joinDetails(
                `${formatClassCount(preview.classCount)} a week`,
                formatCount(preview.subjectCount, 'subject'),
              )}
            </Text>
          ) : null}
        </HeroCard>
      }
      sections={(preview?.days ?? []).map(({ weekday, classes }) => ({
        key: String(weekday),
        title: joinDetails(formatWeekday(weekday), formatClassCount(classes.length)),
        data: classes,
      }))}
      keyExtractor={({ slot }) => slot.id}
      renderRow={renderClass}
      emptyState={renderEmptyState()}
      footer={<JoinButton sectionId={section.id} />}
    />
  )
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
})
