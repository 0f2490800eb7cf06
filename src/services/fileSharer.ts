export type TextFile = { name: string; mimeType: 'text/csv' | 'text/calendar'; content: string }

export type FileSharer = {
  /** Opens the system share sheet. */
  shareFile(file: TextFile): Promise<void>
}
