import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { useServices } from '../services/ServicesContext'
import { useUserSession } from '../sync/UserSessionContext'
import { readRunningScan } from './runningScan'

/** Resumes a scan whose app was killed: by Android while the camera was open, or during the analysis. */
export function useInterruptedScanRouting(): void {
  const navigation = useNavigation()
  const { imageSource, reportError } = useServices()
  const { localDocuments } = useUserSession()

  useEffect(() => {
    async function resumeScan(): Promise<void> {
      const image = await imageSource.takePendingImage()
      const scan = image ? { image } : await readRunningScan(localDocuments)
      if (scan) navigation.navigate('Scan', scan)
    }

    resumeScan().catch(reportError)
  }, [imageSource, localDocuments, navigation, reportError])
}
