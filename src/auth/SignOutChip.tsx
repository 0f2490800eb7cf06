import { Chip } from '../ui/Chip'
import { useSignOut } from './useSignOut'

export function SignOutChip() {
  const { requestSignOut, isSigningOut, confirmation } = useSignOut()

  return (
    <>
      <Chip label="Sign out" icon="log-out-outline" tone="neutral" disabled={isSigningOut} onPress={requestSignOut} />
      {confirmation}
    </>
  )
}
