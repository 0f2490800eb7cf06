import {
  calculateUploadSize,
  type ImageOrigin,
  type ImageSource,
  type ImageUpload,
  WEBP_QUALITY,
  type PickedImage,
} from '../../src/services/imageSource'

const CACHE_NAME = 'scan'

function chooseImageFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' })
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0])
    input.click()
  })
}

async function encodeAsWebp(file: File): Promise<PickedImage> {
  const bitmap = await createImageBitmap(file)
  const { width, height } = calculateUploadSize(bitmap)
  const canvas = new OffscreenCanvas(width, height)
  const context = canvas.getContext('2d')
  if (!context) throw new Error('The canvas has no 2d context')
  context.imageSmoothingQuality = 'high'
  context.drawImage(bitmap, 0, 0, width, height)
  const blob = await canvas.convertToBlob({ type: 'image/webp', quality: WEBP_QUALITY })
  return { uri: URL.createObjectURL(blob), width, height }
}

async function uploadImage(image: PickedImage, upload: ImageUpload): Promise<{ status: number; body: string }> {
  const form = new FormData()
  for (const [name, value] of Object.entries(upload.parameters)) form.append(name, value)
  form.append(upload.fieldName, await (await fetch(image.uri, { signal: upload.signal })).blob(), 'timetable.webp')

  const request = new XMLHttpRequest()
  request.open('POST', upload.url)
  for (const [name, value] of Object.entries(upload.headers)) request.setRequestHeader(name, value)
  request.upload.onprogress = ({ loaded, total }) => upload.onProgress(loaded / total)
  upload.signal.addEventListener('abort', () => request.abort())
  return new Promise((resolve, reject) => {
    request.onload = () => resolve({ status: request.status, body: request.responseText })
    request.onerror = request.onabort = () => reject(new Error('The upload got no reply'))
    request.send(form)
  })
}

/** Both the camera and the gallery open the browser's file chooser, unless they are in `deniedOrigins`. */
export function createBrowserImageSource(): ImageSource & { deniedOrigins: Set<ImageOrigin> } {
  const deniedOrigins = new Set<ImageOrigin>()

  return {
    deniedOrigins,
    async pickImage(origin) {
      if (deniedOrigins.has(origin)) return { kind: 'denied' }
      const file = await chooseImageFile()
      return file ? { kind: 'picked', image: await encodeAsWebp(file) } : { kind: 'cancelled' }
    },
    takePendingImage: async () => null,
    uploadImage,
    async storeImage(key, image) {
      await caches.delete(CACHE_NAME)
      const cache = await caches.open(CACHE_NAME)
      await cache.put(key, new Response(await (await fetch(image.uri)).blob()))
    },
    async getStoredImageUri(key) {
      const response = await caches.match(key)
      return response ? URL.createObjectURL(await response.blob()) : null
    },
    async deleteStoredImage() {
      await caches.delete(CACHE_NAME)
    },
  }
}
