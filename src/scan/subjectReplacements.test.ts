import { buildSlot, buildTimetable, MONDAY } from '../testing/factories'
import { buildScanDraft } from '../testing/scanFactories'
import { createDraft } from '../timetable/timetableDraft'
import { buildDraftToSave } from './draftToSave'
import { listSubjectReplacements } from './subjectReplacements'

const timetable = buildTimetable({ slots: [buildSlot(), buildSlot({ weekday: 2 })] })

function listReplacedNames(scannedSlots) {
  const savedDraft = buildDraftToSave(timetable, buildScanDraft(scannedSlots, timetable), 'replace', MONDAY)
  return listSubjectReplacements(createDraft(timetable), savedDraft).map(({ newSubject, storedSubject }) => [
    newSubject.name,
    storedSubject.name,
  ])
}

test("a new subject at a stored subject's times replaces it", () => {
  expect(listReplacedNames([{ subject: 'OS' }, { subject: 'OS', weekday: 2 }])).toEqual([['OS', 'Operating Systems']])
})

test('a stored subject that keeps a class is not replaced', () => {
  expect(listReplacedNames([{ subject: 'Physics' }, { weekday: 2 }])).toEqual([])
})

test('a new subject at other times replaces nothing', () => {
  expect(listReplacedNames([{ subject: 'Physics', weekday: 3 }])).toEqual([])
})
