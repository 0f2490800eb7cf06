import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { joinDetails } from '../common/text'
import type { SubjectColour } from '../theme/subjectColours'
import { sizes, spacing } from '../theme/tokens'
import { maxFontScales } from '../theme/typography'
import { ListRow } from './ListRow'
import type { RowContentProps } from './RowLayout'
import { SubjectStripe } from './SubjectStripe'
import { Text } from './Text'
import { useNeedsStackedLayout } from './useNeedsStackedLayout'

type TimeRowProps = RowContentProps & {
  start: string
  end?: string
  colour: SubjectColour
  chevron?: boolean
  testID?: string
  children?: ReactNode
}

export function TimeRow({ start, end, colour, testID, children, ...props }: TimeRowProps) {
  const isStacked = useNeedsStackedLayout()
  const subtitle = isStacked ? joinDetails(end ? `${start}–${end}` : start, props.subtitle) : props.subtitle
  const leading = (
    <>
      {!isStacked && (
        <View style={start.length > 'HH:mm'.length ? styles.twelveHourTimes : styles.times}>
          <Text variant="label" tabular maxFontSizeMultiplier={maxFontScales.constrained}>
            {start}
          </Text>
          {end ? (
            <Text
              variant="caption"
              weight="medium"
              tone="muted"
              tabular
              maxFontSizeMultiplier={maxFontScales.constrained}
            >
              {end}
            </Text>
          ) : null}
        </View>
      )}
      <SubjectStripe colour={colour} />
    </>
  )

  return (
    <View testID={testID}>
      <ListRow {...props} subtitle={subtitle} leading={leading} />
      {children ? <View style={styles.details}>{children}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  times: { minWidth: sizes.timeColumn },
  twelveHourTimes: { minWidth: sizes.twelveHourTimeColumn },
  details: { gap: spacing.sm, paddingBottom: spacing.md },
})
