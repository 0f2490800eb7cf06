import type { ImageOrigin } from '../services/imageSource'
import { Button } from '../ui/Button'

const BUTTON_BY_ORIGIN = {
  camera: { label: 'Take a photo', icon: 'camera-outline' },
  gallery: { label: 'Choose from gallery', icon: 'images-outline' },
} as const

type CaptureButtonsProps = {
  openOrigin?: ImageOrigin
  deniedOrigin?: ImageOrigin
  onPick(origin: ImageOrigin): void
}

/** The camera comes first, unless it was denied. */
export function CaptureButtons({ openOrigin, deniedOrigin, onPick }: CaptureButtonsProps) {
  const origins: ImageOrigin[] = deniedOrigin === 'camera' ? ['gallery', 'camera'] : ['camera', 'gallery']
  return origins.map((origin, index) => (
    <Button
      key={origin}
      {...BUTTON_BY_ORIGIN[origin]}
      variant={index === 0 ? 'primary' : 'secondary'}
      loading={origin === openOrigin}
      disabled={openOrigin !== undefined && origin !== openOrigin}
      onPress={() => onPick(origin)}
    />
  ))
}
