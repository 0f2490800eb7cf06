import type { ImageSource } from '../services/imageSource'

export const TEST_IMAGE = { uri: 'file:///cache/timetable.jpg', width: 1600, height: 900 }

/** Picks `TEST_IMAGE`. An upload fails like a lost connection. */
export function createTestImageSource(overrides: Partial<ImageSource> = {}): ImageSource {
  let storedKey: string | null = null

  return {
    pickImage: async () => ({ kind: 'picked', image: TEST_IMAGE }),
    takePendingImage: async () => null,
    uploadImage: () => Promise.reject(new Error('The upload got no reply')),
    storeImage: async (key) => void (storedKey = key),
    getStoredImageUri: async (key) => (key === storedKey ? `file:///documents/${key}.jpg` : null),
    deleteStoredImage: async () => void (storedKey = null),
    ...overrides,
  }
}
