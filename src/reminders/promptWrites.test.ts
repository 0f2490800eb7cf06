import { buildRecord, buildSlot, buildStudentData, buildTimetable, MONDAY } from '../testing/factories'
import { createPromptWrites } from './promptWrites'
import { createReminderId } from './reminderId'

test("a button changes the class's record under a parallel slot and adds no second one", () => {
  const [firstLab, secondLab] = [buildSlot({ group: 'B1' }), buildSlot({ group: 'B2' })]
  const timetable = buildTimetable({ slots: [firstLab, secondLab] })
  const data = buildStudentData({ timetable, records: [buildRecord(firstLab)] })
  const reminderId = createReminderId('classEnd', { date: MONDAY, slotId: secondLab.id }, 0)

  const writes = createPromptWrites(data, { reminderId, action: 'absent' }, 0)

  expect(writes).toMatchObject([{ record: { slotId: firstLab.id, status: 'absent' } }])
})
