import { File, Paths } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'

import { expoImageSource } from './expoImageSource'

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { WEBP: 'webp' },
}))

const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///picked.heic', width: 0, height: 0 }] }

function mockDecodedSize(decodedSize) {
  let size = decodedSize
  const context = {
    resize(nextSize) {
      size = nextSize
      return context
    },
    renderAsync: async () => ({
      ...size,
      saveAsync: async ({ format }) => ({ ...size, uri: `file:///encoded.${format}` }),
      release: jest.fn(),
    }),
    release: jest.fn(),
  }
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context)
}

function createCachedImage() {
  const file = new File(Paths.cache, 'encoded.webp')
  file.write('pixels')
  return { uri: file.uri, width: 800, height: 600 }
}

test('a camera photo becomes a WebP with a longest side of 3000 pixels', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true })
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(PICKER_RESULT)
  mockDecodedSize({ width: 6000, height: 8000 })

  const result = await expoImageSource.pickImage('camera')

  expect(result).toEqual({ kind: 'picked', image: { uri: 'file:///encoded.webp', width: 2250, height: 3000 } })
})

test('a small gallery image is re-encoded at its own size', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(PICKER_RESULT)
  mockDecodedSize({ width: 800, height: 600 })

  const { image } = await expoImageSource.pickImage('gallery')

  expect(image).toEqual({ uri: 'file:///encoded.webp', width: 800, height: 600 })
})

test('a refused camera permission is a denial', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false })

  expect(await expoImageSource.pickImage('camera')).toEqual({ kind: 'denied' })
})

test('a closed picker is a cancellation', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null })

  expect(await expoImageSource.pickImage('gallery')).toEqual({ kind: 'cancelled' })
})

test('a pending result is re-encoded like any other', async () => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(PICKER_RESULT)
  mockDecodedSize({ width: 800, height: 600 })

  expect((await expoImageSource.takePendingImage()).uri).toBe('file:///encoded.webp')
})

test.each([[null], [{ code: 'ERR', message: 'failed' }], [{ canceled: true, assets: null }]])(
  'a pending result of %j gives no image',
  async (result) => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result)

    expect(await expoImageSource.takePendingImage()).toBeNull()
  },
)

test('an upload is multipart and reports its progress as a fraction', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, { onProgress }) => {
    onProgress({ bytesSent: 250, totalBytes: 1000 })
    return { status: 202, body: '{}' }
  })
  const onProgress = jest.fn()

  await expoImageSource.uploadImage(createCachedImage(), {
    url: 'http://localhost/scans',
    fieldName: 'image',
    onProgress,
  })

  expect(upload.mock.calls).toMatchObject([['http://localhost/scans', { uploadType: 1, fieldName: 'image' }]])
  expect(onProgress.mock.calls).toEqual([[0.25]])
})

test('a stored image is in the document directory', async () => {
  await expoImageSource.storeImage('first', createCachedImage())

  const uri = await expoImageSource.getStoredImageUri('first')

  expect(uri).toBe('file:///mock/document/scan/first.webp')
})

test('storing an image deletes the one before', async () => {
  await expoImageSource.storeImage('first', createCachedImage())

  await expoImageSource.storeImage('second', createCachedImage())

  expect(await expoImageSource.getStoredImageUri('first')).toBeNull()
})
