import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import type { FileSharer, TextFile } from './fileSharer'

// iOS chooses the apps to offer by type identifier, and Android by MIME type.
const TYPE_IDENTIFIERS: Record<TextFile['mimeType'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'text/calendar': 'com.apple.ical.ics',
}

export const expoFileSharer: FileSharer = {
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name)
    file.create({ overwrite: true })
    file.write(content)
    await shareAsync(file.uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType] })
  },
}
