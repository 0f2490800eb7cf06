import type { ApiClient } from '../api/apiClient'
import { createBatch, createCollege, listBatches, listColleges, listSections } from '../api/generated/sdk.gen'
import type { Account, College, CollegePage, ListCollegesData } from '../api/generated/types.gen'
import { createNameSchema } from '../auth/accountSchemas'
import { formatCount } from '../common/text'

/** A college, batch or section. The three have one shape. */
export type CampusEntry = College
export type CampusReference = Pick<CampusEntry, 'id' | 'name'>
export type PageQuery = NonNullable<ListCollegesData['query']>

/** One of the three lists, within its parent. */
export type CampusLevel = {
  noun: 'college' | 'batch' | 'section'
  pluralNoun: string
  exampleName: string
  nameSchema: ReturnType<typeof createNameSchema>
  parentId: string | null
  listEntries(client: ApiClient, query: PageQuery): Promise<CollegePage>
}

/** A level whose entries are created without being joined. */
export type ParentLevel = CampusLevel & { createEntry(client: ApiClient, name: string): Promise<CampusEntry> }

export const COLLEGE_LEVEL: ParentLevel = {
  noun: 'college',
  pluralNoun: 'colleges',
  exampleName: 'City Institute of Technology',
  nameSchema: createNameSchema(120, "Enter your college's name."),
  parentId: null,
  listEntries: (client, query) => listColleges({ client, query }),
  createEntry: (client, name) => createCollege({ client, body: { name } }),
}

export function createBatchLevel(collegeId: string): ParentLevel {
  return {
    noun: 'batch',
    pluralNoun: 'batches',
    exampleName: '2025 CSE',
    nameSchema: createNameSchema(60, "Enter your batch's name."),
    parentId: collegeId,
    listEntries: (client, query) => listBatches({ client, path: { collegeId }, query }),
    createEntry: (client, name) => createBatch({ client, path: { collegeId }, body: { name } }),
  }
}

export function createSectionLevel(batchId: string): CampusLevel {
  return {
    noun: 'section',
    pluralNoun: 'sections',
    exampleName: 'A',
    nameSchema: createNameSchema(60, "Enter your section's name."),
    parentId: batchId,
    listEntries: (client, query) => listSections({ client, path: { batchId }, query }),
  }
}

export function formatMemberCount(memberCount: number): string {
  return memberCount === 0 ? 'No members yet' : formatCount(memberCount, 'member')
}

/** "2025 CSE, A". */
export function formatSectionLabel(batchName: string, sectionName: string): string {
  return `${batchName}, ${sectionName}`
}

/** Says what a student gives up by leaving their section. Returns null when they are in none. */
export function describeDeparture({ section, role }: Account): string | null {
  if (!section) return null
  const consequence = role === 'maintainer' ? ' and stop maintaining it' : ''
  return `You'll leave ${formatSectionLabel(section.batchName, section.name)}${consequence}. Your history stays with you.`
}
