import { Directory, File, Paths, UploadType } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'

import { calculateUploadSize, type ImageSource, WEBP_QUALITY, type PickedImage } from './imageSource'

// The path is resolved on each use, because an iOS app update moves the document directory.
const getStorageDirectory = (): Directory => new Directory(Paths.document, 'scan')
const getStoredFile = (key: string): File => new File(getStorageDirectory(), `${key}.webp`)

/**
 * Re-encoding converts HEIC, applies the EXIF rotation and drops the location. WebP keeps transparency, which Android's
 * JPEG encoder turns black behind a timetable's black text.
 */
async function encodeAsWebp(sourceUri: string): Promise<PickedImage> {
  const context = ImageManipulator.manipulate(sourceUri)
  // The size is read from the decoded image, because the picker's size may be 0 or precede the rotation.
  const decodedImage = await context.renderAsync()
  const resizedImage = await context.resize(calculateUploadSize(decodedImage)).renderAsync()
  const { uri, width, height } = await resizedImage.saveAsync({ format: SaveFormat.WEBP, compress: WEBP_QUALITY })
  for (const nativeObject of [context, decodedImage, resizedImage]) nativeObject.release()
  return { uri, width, height }
}

async function deleteStoredImage(): Promise<void> {
  const directory = getStorageDirectory()
  if (directory.exists) directory.delete()
}

export const expoImageSource: ImageSource = {
  async pickImage(origin) {
    // The system photo picker needs no permission.
    if (origin === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return { kind: 'denied' }

    const launchPicker = origin === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0]
    return asset ? { kind: 'picked', image: await encodeAsWebp(asset.uri) } : { kind: 'cancelled' }
  },

  async takePendingImage() {
    const result = await ImagePicker.getPendingResultAsync()
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined
    return asset ? encodeAsWebp(asset.uri) : null
  },

  // `fetch` reports no upload progress.
  uploadImage: (image, { url, onProgress, ...options }) =>
    new File(image.uri).upload(url, {
      ...options,
      uploadType: UploadType.MULTIPART,
      mimeType: 'image/webp',
      // An iOS background session waits for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),

  async storeImage(key, image) {
    await deleteStoredImage()
    getStorageDirectory().create()
    await new File(image.uri).copy(getStoredFile(key))
  },

  async getStoredImageUri(key) {
    const file = getStoredFile(key)
    return file.exists ? file.uri : null
  },

  deleteStoredImage,
}
