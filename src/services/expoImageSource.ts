import * as ImagePicker from 'expo-image-picker'

import type { ImageSource } from './imageSource'

export const expoImageSource: ImageSource = {
  async pickImage(origin) {
    // The system photo picker needs no permission.
    if (origin === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return { kind: 'denied' }

    const launchPicker = origin === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0]
    if (!asset) return { kind: 'cancelled' }
    return { kind: 'picked', image: { uri: asset.uri, width: asset.width, height: asset.height } }
  },
}
