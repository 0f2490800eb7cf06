import type { FileSharer } from '../../src/services/fileSharer'

/** Downloads the file, since a desktop browser has no share sheet. */
export function createBrowserFileSharer(): FileSharer {
  return {
    async shareFile({ name, mimeType, content }) {
      const href = URL.createObjectURL(new Blob([content], { type: mimeType }))
      Object.assign(document.createElement('a'), { href, download: name }).click()
    },
  }
}
