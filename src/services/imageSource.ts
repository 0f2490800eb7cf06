export type ImageOrigin = 'camera' | 'gallery'

export type PickedImage = { uri: string; width: number; height: number }

export type ImagePickResult = { kind: 'picked'; image: PickedImage } | { kind: 'cancelled' } | { kind: 'denied' }

export type ImageSource = {
  pickImage(origin: ImageOrigin): Promise<ImagePickResult>
}
