import type { ComponentProps } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { spacing } from '../theme/tokens'
import { Chip } from '../ui/Chip'
import { TextField } from '../ui/TextField'
import { listSuggestions } from './slotFormValues'

type Props = ComponentProps<typeof TextField> & {
  value: string
  onChangeText(text: string): void
  candidates: readonly string[]
  /** Defaults to `onChangeText`. */
  onPick?(candidate: string): void
}

/** A text field with the matching `candidates` offered below it. */
export function SuggestionField({ candidates, onPick, ...fieldProps }: Props) {
  const suggestions = listSuggestions(candidates, fieldProps.value)
  const pickSuggestion = onPick ?? fieldProps.onChangeText

  return (
    <View>
      <TextField autoCorrect={false} returnKeyType="done" {...fieldProps} />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              aria-label={`Use ${suggestion}`}
              onPress={() => pickSuggestion(suggestion)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // The strip runs to the screen's edges, where a cut-off chip shows that it scrolls.
  strip: { marginHorizontal: -spacing.screen },
  suggestions: { gap: spacing.control, paddingHorizontal: spacing.screen },
})
