import { joinDetails } from '../common/text'
import { Chip } from '../ui/Chip'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { SubjectStripe } from '../ui/SubjectStripe'
import { describeRows, describeScannedName } from './reviewText'
import type { ReviewSubject } from './subjectEditing'

function MatchChip({ isStored, scannedName }: ReviewSubject) {
  if (!isStored) return <Chip label="New" tone="info" />
  return scannedName === null ? null : <Chip label="Matched" icon="link-outline" />
}

export function SubjectList({ subjects, onEdit }: { subjects: ReviewSubject[]; onEdit(subject: ReviewSubject): void }) {
  const hasStoredSubjects = subjects.some(({ isStored }) => isStored)

  return (
    <>
      <SectionLabel title="Rename or merge a subject once, for every day" />
      <RowGroup>
        {subjects
          .filter(({ rows }) => rows.length > 0)
          .map((entry) => (
            <ListRow
              key={entry.subject.id}
              title={entry.subject.name}
              subtitle={joinDetails(
                entry.subject.code !== entry.subject.name && entry.subject.code,
                describeRows(entry.rows),
                describeScannedName(entry),
              )}
              leading={<SubjectStripe colour={entry.subject.colour} />}
              trailing={hasStoredSubjects && <MatchChip {...entry} />}
              onPress={() => onEdit(entry)}
            />
          ))}
      </RowGroup>
    </>
  )
}
