import { useNavigation } from '@react-navigation/native'

import { formatCount } from '../common/text'
import { Banner } from '../ui/Banner'
import { useCarryOverOffers } from './useCarryOverOffers'

export function CarryOverPrompt() {
  const navigation = useNavigation()
  const { offers } = useCarryOverOffers()
  if (offers.length === 0) return null

  return (
    <Banner
      icon="swap-horizontal"
      message={`${formatCount(offers.length, 'subject has', 'subjects have')} attendance from your earlier timetable`}
      action={{ label: 'Carry over', onPress: () => navigation.navigate('CarryOver') }}
    />
  )
}
