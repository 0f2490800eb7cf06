export type ImageOrigin = 'camera' | 'gallery'

/** An upright WebP in temporary storage, with no side above `MAX_SIDE_PIXELS`. */
export type PickedImage = { uri: string; width: number; height: number }

export type ImagePickResult = { kind: 'picked'; image: PickedImage } | { kind: 'cancelled' } | { kind: 'denied' }

export type ImageUpload = {
  url: string
  fieldName: string
  /** The other fields of the multipart form. */
  parameters: Record<string, string>
  headers: Record<string, string>
  signal: AbortSignal
  onProgress(sentFraction: number): void
}

export type ImageSource = {
  pickImage(origin: ImageOrigin): Promise<ImagePickResult>
  /** Returns, once, the image that was picked while Android had destroyed the app's activity. */
  takePendingImage(): Promise<PickedImage | null>
  /** Resolves for every HTTP status. It rejects when no reply arrives or `upload.signal` aborts. */
  uploadImage(image: PickedImage, upload: ImageUpload): Promise<{ status: number; body: string }>
  /** Copies `image` to persistent storage under `key`, and deletes the image that was stored before. */
  storeImage(key: string, image: PickedImage): Promise<void>
  getStoredImageUri(key: string): Promise<string | null>
  deleteStoredImage(): Promise<void>
}

/** The server's working size, so shrinking to it costs no legibility. */
export const MAX_SIDE_PIXELS = 3000
export const WEBP_QUALITY = 0.92

export function calculateUploadSize({ width, height }: Omit<PickedImage, 'uri'>): Omit<PickedImage, 'uri'> {
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(width, height))
  return { width: Math.round(width * scale), height: Math.round(height * scale) }
}
