import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { useServices } from '../services/ServicesContext'

/** Android may end the app while its camera is open. On the next launch, this scans the photo that was taken. */
export function usePendingImageRouting(): void {
  const navigation = useNavigation()
  const { imageSource, reportError } = useServices()

  useEffect(() => {
    imageSource
      .takePendingImage()
      .then((image) => image && navigation.navigate('Scan', { image }))
      .catch(reportError)
  }, [imageSource, navigation, reportError])
}
