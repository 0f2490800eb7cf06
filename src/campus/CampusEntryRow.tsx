import { joinDetails } from '../common/text'
import { useStudentData } from '../sync/UserSessionContext'
import { ListRow } from '../ui/ListRow'
import { type CampusEntry, type CampusLevel, formatMemberCount } from './campusLevels'

export const LEVEL_ICONS = { college: 'school-outline', batch: 'albums-outline', section: 'people-outline' } as const

type CampusEntryRowProps = { level: CampusLevel; entry: CampusEntry; onSelect: (entry: CampusEntry) => void }

export function CampusEntryRow({ level, entry, onSelect }: CampusEntryRowProps) {
  const isCurrent = useStudentData(({ account: { section } }) =>
    [section?.collegeId, section?.batchId, section?.id].includes(entry.id),
  )

  return (
    <ListRow
      icon={LEVEL_ICONS[level.noun]}
      title={entry.name}
      subtitle={joinDetails(formatMemberCount(entry.memberCount), isCurrent && `Your ${level.noun}`)}
      onPress={() => onSelect(entry)}
    />
  )
}
