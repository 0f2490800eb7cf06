import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { expoFileSharer } from './expoFileSharer'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const shareCsv = (content) => expoFileSharer.shareFile({ name: 'attendance.csv', mimeType: 'text/csv', content })

test('the share sheet gets the type of the file in the form that each platform reads', async () => {
  await shareCsv('first')

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/attendance\.csv$/), {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  })
})

test('a second export replaces the first', async () => {
  await shareCsv('first')

  await shareCsv('second')

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('second')
})
