import { ProfileSetup } from '../auth/ProfileSetup'
import { SignOutChip } from '../auth/SignOutChip'
import { COLLEGE_LEVEL } from '../campus/campusLevels'
import { ParentList } from '../campus/ParentList'
import type { StackScreenProps } from '../navigation/routeParams'
import { useStudentData } from '../sync/UserSessionContext'

export function OnboardingScreen({ navigation }: StackScreenProps<'Onboarding'>) {
  const hasDisplayName = useStudentData(({ account }) => account.displayName !== '')
  if (!hasDisplayName) return <ProfileSetup />

  return (
    <ParentList
      level={COLLEGE_LEVEL}
      subtitle="Find your class"
      trailing={<SignOutChip />}
      onSelect={(college) => navigation.navigate('ChooseBatch', { college })}
    />
  )
}
