import { useStudentData } from '../sync/UserSessionContext'
import { Chip } from '../ui/Chip'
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
      subtitle={formatMemberCount(entry.memberCount)}
      trailing={isCurrent && <Chip label="Yours" />}
      onPress={() => onSelect(entry)}
    />
  )
}
