import { useState } from 'react'

import { displayNameSchema, newPasswordSchema } from '../auth/accountSchemas'
import { DisplayNameField, NewPasswordField } from '../auth/profileFields'
import { useSignOut } from '../auth/useSignOut'
import { useStudentData } from '../sync/UserSessionContext'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { DeleteAccountSheet } from './DeleteAccountSheet'
import { ProfileFieldSheet } from './ProfileFieldSheet'

export function AccountSettings() {
  const { email, displayName, hasPassword } = useStudentData(({ account }) => account)
  const { requestSignOut, isSigningOut, confirmation } = useSignOut()
  const [openSheet, setOpenSheet] = useState<'displayName' | 'password' | 'deletion' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)
  const passwordTitle = hasPassword ? 'Change password' : 'Set a password'

  return (
    <>
      <SectionLabel title="Account" />
      <RowGroup>
        <ListRow
          icon="person-outline"
          title="Name"
          subtitle={displayName || 'Not set'}
          onPress={() => setOpenSheet('displayName')}
        />
        <ListRow
          icon="lock-closed-outline"
          title={passwordTitle}
          subtitle={hasPassword ? 'Emailed codes work too' : 'Sign in without waiting for a code'}
          onPress={() => setOpenSheet('password')}
        />
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          subtitle={email}
          chevron={false}
          disabled={isSigningOut}
          onPress={requestSignOut}
        />
      </RowGroup>
      <RowGroup>
        <ListRow icon="trash-outline" title="Delete account" destructive onPress={() => setOpenSheet('deletion')} />
      </RowGroup>
      {openSheet === 'displayName' && (
        <ProfileFieldSheet
          fieldName="displayName"
          schema={displayNameSchema}
          initialText={displayName}
          title="Change your name"
          successMessage="Name saved."
          renderInput={(inputProps) => <DisplayNameField {...inputProps} />}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'password' && (
        <ProfileFieldSheet
          fieldName="password"
          schema={newPasswordSchema}
          initialText=""
          title={passwordTitle}
          subtitle="Saving it signs you out on your other devices."
          successMessage="Password saved."
          renderInput={(inputProps) => <NewPasswordField {...inputProps} label="New password" />}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deletion' && <DeleteAccountSheet onClose={closeSheet} />}
      {confirmation}
    </>
  )
}
