import { ScrollView } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { SafeAreaView } from 'react-native-safe-area-context'
import { createStyles } from '@/shared/theme'
import { Text } from '../primitives/Text'
import type { Overlay } from './overlayStore'

/** A press outside does not dismiss a dialog, because it may hold typed text. */
export function DialogFrame({ title, content }: Overlay) {
  const styles = useStyles()
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <SafeAreaView style={styles.safeArea}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {content}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  )
}

const useStyles = createStyles(({ colors, spacing, radius, fontScale, hasLargeText }) => ({
  container: { flex: 1 },
  safeArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: hasLargeText ? spacing.sm : spacing.md,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 342 * Math.max(fontScale, 1),
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: hasLargeText ? spacing.md : spacing.lg },
}))
