import { createBatch, createCollege, createSection, setMembership } from '../../src/api/generated'
import type { AccountSection } from '../../src/api/generated'
import type { LocalDate } from '../../src/time/calendar'
import { TODAY } from './dates'
import { createUniqueSuffix, fetchAccount, type TestUser } from './users'

type SectionOptions = {
  name?: string
  collegeName?: string
  batchName?: string
  batchId?: string
  joinedOn?: LocalDate
}

async function createCollegeWithBatch({ client }: TestUser, options: SectionOptions): Promise<string> {
  const { collegeName = `College ${createUniqueSuffix()}`, batchName = '2025 CSE' } = options
  const college = await createCollege({ client, body: { name: collegeName } })
  const batch = await createBatch({ client, path: { collegeId: college.id }, body: { name: batchName } })
  return batch.id
}

/** Creates a section that `maintainer` maintains, in a new college and batch unless `batchId` is given. */
export async function setUpSection(maintainer: TestUser, options: SectionOptions = {}): Promise<AccountSection> {
  const { name = 'A', joinedOn = TODAY } = options
  const batchId = options.batchId ?? (await createCollegeWithBatch(maintainer, options))
  await createSection({ client: maintainer.client, path: { batchId }, body: { name, localDate: joinedOn } })

  const { section } = await fetchAccount(maintainer)
  if (!section) throw new Error(`Creating section ${name} did not make its creator a member`)
  return section
}

/** With a null `section`, `user` follows a personal timetable. */
export async function joinSection(user: TestUser, section: { id: string } | null, joinedOn = TODAY): Promise<void> {
  await setMembership({ client: user.client, body: { sectionId: section?.id ?? null, localDate: joinedOn } })
}
