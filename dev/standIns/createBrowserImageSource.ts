import type { ImageSource } from '../../src/services/imageSource'

function chooseImageFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' })
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0])
    input.click()
  })
}

/** Both the camera and the gallery open the browser's file chooser. */
export function createBrowserImageSource(): ImageSource {
  return {
    async pickImage() {
      const file = await chooseImageFile()
      if (!file) return { kind: 'cancelled' }
      const { width, height } = await createImageBitmap(file)
      return { kind: 'picked', image: { uri: URL.createObjectURL(file), width, height } }
    },
  }
}
