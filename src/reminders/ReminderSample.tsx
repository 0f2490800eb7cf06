import { StyleSheet, View } from 'react-native'

import { useStudentData } from '../sync/UserSessionContext'
import { ThemeProvider, useTheme } from '../theme/ThemeProvider'
import { spacing } from '../theme/tokens'
import { toInstant } from '../time/calendar'
import { useNow, useTimeFormat } from '../time/useClock'
import { Card } from '../ui/Card'
import { HeroCard } from '../ui/HeroCard'
import { IconTile } from '../ui/IconTile'
import { Text } from '../ui/Text'
import { buildReminderPlan } from './reminderPlan'

const GENERIC_SAMPLE = { title: 'Your next class', body: 'Start time · Room · How many you can miss' }

/** Draws the student's next reminder as the system would show it. */
export function ReminderSample() {
  const { colorScheme } = useTheme()
  const data = useStudentData((studentData) => studentData)
  const plan = buildReminderPlan(data, toInstant(useNow()).getTime(), useTimeFormat())
  const { title, body } = plan.find(({ kind }) => kind === 'classStart') ?? GENERIC_SAMPLE

  return (
    <HeroCard style={styles.hero}>
      <Text role="heading" variant="largeTitle">
        Never walk in late
      </Text>
      <ThemeProvider colorScheme={colorScheme}>
        <Card style={styles.notification}>
          <IconTile icon="notifications" />
          <View style={styles.text}>
            <Text variant="label" weight="bold">
              {title}
            </Text>
            <Text variant="callout" tone="muted">
              {body}
            </Text>
          </View>
        </Card>
      </ThemeProvider>
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  notification: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
})
