import { z } from 'zod'

import type { Subject } from '../api/generated/types.gen'
import { zSubjectColour } from '../api/generated/zod.gen'
import { findSubjectByName } from './draftEditing'
import { shortTextSchema, subjectNameSchema } from './slotFormValues'

/** `subject` may keep its name, but cannot take that of another of `subjects`. */
export function createSubjectFormSchema(subject: Subject, subjects: readonly Subject[]) {
  const otherSubjects = subjects.filter(({ id }) => id !== subject.id)
  return z.object({
    name: subjectNameSchema.refine(
      (name) => name === subject.name || !findSubjectByName(otherSubjects, name),
      'Another subject has this name. To join the two, merge them.',
    ),
    code: shortTextSchema.transform((code) => code || null),
    colour: zSubjectColour,
  })
}
