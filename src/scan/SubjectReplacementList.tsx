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
      <SectionLabel title="Same subject? Match it to keep its attendance" />
      <RowGroup>
        {replacements.map((replacement) => {
          const { newSubject, storedSubject } = replacement
          return (
            <ListRow
              key={newSubject.id}
              title={newSubject.name}
              subtitle={`New, in place of ${storedSubject.name}`}
              action={
                <Chip
                  label="Match"
                  icon="link-outline"
                  aria-label={`Match ${newSubject.name} to ${storedSubject.name}`}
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
