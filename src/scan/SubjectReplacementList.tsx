import { Chip } from '../ui/Chip'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import type { SubjectReplacement } from './subjectReplacements'

type Props = { replacements: SubjectReplacement[]; disabled: boolean; onMatch(replacement: SubjectReplacement): void }

export function SubjectReplacementList({ replacements, disabled, onMatch }: Props) {
  if (replacements.length === 0) return null

  return (
    <>
      <SectionLabel title="New subjects count attendance from zero" />
      <RowGroup>
        {replacements.map((replacement) => {
          const { newSubject, storedSubject } = replacement
          return (
            <ListRow
              key={newSubject.id}
              title={newSubject.name}
              subtitle={`In place of ${storedSubject.name}`}
              action={
                <Chip
                  label="Same subject"
                  icon="link-outline"
                  aria-label={`Same subject: ${newSubject.name} is ${storedSubject.name}`}
                  disabled={disabled}
                  onPress={() => onMatch(replacement)}
                />
              }
            />
          )
        })}
      </RowGroup>
    </>
  )
}
