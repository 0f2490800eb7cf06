import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Tone } from '../theme/colors'
import { spacing } from '../theme/tokens'
import { Button } from './Button'
import type { IconName } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'

type EmptyStateAction = { label: string; onPress: () => void; icon?: IconName; loading?: boolean }

type EmptyStateProps = {
  icon: IconName
  title: string
  message?: string
  overline?: string
  tone?: Tone
  onTint?: boolean
  action?: EmptyStateAction
  secondaryAction?: EmptyStateAction
  children?: ReactNode
}

export function EmptyState({
  icon,
  title,
  message,
  overline,
  tone = 'accent',
  onTint,
  action,
  secondaryAction,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile large icon={icon} tone={tone} onTint={onTint} />
      <View style={styles.group}>
        {overline ? (
          <Text variant="caption" weight="medium" tone={tone} align="center">
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="callout" tone={onTint ? 'default' : 'muted'} align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
      {(action || secondaryAction) && (
        <View style={styles.group}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl, paddingHorizontal: spacing.lg },
  group: { alignSelf: 'stretch', gap: spacing.sm },
})
