import type { ReactNode } from 'react'
import { SectionList, StyleSheet, View } from 'react-native'

import { spacing } from '../theme/tokens'
import { RowGroupItem } from './RowGroupItem'
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame'
import { SectionLabel } from './SectionLabel'
import { useScrollProps, type RefreshProps } from './useScrollProps'

export type ListSection<Item> = { key: string; title?: string; trailing?: ReactNode; data: readonly Item[] }

type ListScreenProps<Item> = ScreenFrameProps &
  RefreshProps & {
    sections: readonly ListSection<Item>[]
    renderRow: (item: Item) => ReactNode
    keyExtractor: (item: Item) => string
    listHeader?: ReactNode
    listFooter?: ReactNode
    emptyState?: ReactNode
    onEndReached?: () => void
  }

/** A screen with a virtualised list, in which the rows of each section share one card. */
export function ListScreen<Item>({
  sections,
  renderRow,
  keyExtractor,
  listHeader,
  listFooter,
  emptyState,
  onEndReached,
  onRefresh,
  refreshing,
  ...frameProps
}: ListScreenProps<Item>) {
  const scrollProps = useScrollProps({ hasFooter: Boolean(frameProps.footer), onRefresh, refreshing })

  return (
    <ScreenFrame {...frameProps}>
      <SectionList<Item, ListSection<Item>>
        {...scrollProps}
        sections={sections.filter((section) => section.data.length > 0)}
        keyExtractor={keyExtractor}
        onEndReached={onEndReached}
        stickySectionHeadersEnabled={false}
        renderItem={({ item, index, section }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            {renderRow(item)}
          </RowGroupItem>
        )}
        renderSectionHeader={({ section }) =>
          section.title ? (
            <View style={section.trailing ? styles.labelWithAction : styles.block}>
              <SectionLabel title={section.title} trailing={section.trailing} />
            </View>
          ) : null
        }
        renderSectionFooter={() => <View style={styles.block} />}
        ListHeaderComponent={listHeader ? <View style={styles.block}>{listHeader}</View> : null}
        ListFooterComponent={listFooter ? <View style={styles.block}>{listFooter}</View> : null}
        ListEmptyComponent={emptyState ? <View style={styles.block}>{emptyState}</View> : null}
      />
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  block: { gap: spacing.md, paddingBottom: spacing.md },
  labelWithAction: { paddingBottom: spacing.xs },
})
