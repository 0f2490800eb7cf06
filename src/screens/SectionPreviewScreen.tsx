import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { getSectionTimetable } from '../api/generated/sdk.gen'
import { formatSectionLabel } from '../campus/campusLevels'
import { JoinButton } from '../campus/JoinButton'
import { LoadError } from '../campus/LoadError'
import { createWeekPreview, type PreviewClass } from '../campus/weekPreview'
import { formatClassCount, formatCount, joinDetails } from '../common/text'
import type { StackScreenProps } from '../navigation/routeParams'
import { useUserSession } from '../sync/UserSessionContext'
import { formatWeekday } from '../time/format'
import { useTimeFormat } from '../time/useClock'
import { Chip } from '../ui/Chip'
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
        subtitle={joinDetails(slot.room, slot.teacher, slot.weekParity !== 'every' && 'Every other week')}
        trailing={slot.group && <Chip label={`Group ${slot.group}`} />}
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
      title={formatSectionLabel(batch.name, section.name)}
      subtitle={college.name}
      onBack={navigation.goBack}
      listHeader={
        preview?.classCount ? (
          <HeroCard>
            <Text variant="title">{formatClassCount(preview.classCount)} a week</Text>
            <Text variant="callout">
              {formatCount(preview.subjectCount, 'subject')} · Does this look like your week?
            </Text>
          </HeroCard>
        ) : null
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
