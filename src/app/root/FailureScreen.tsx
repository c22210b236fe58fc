import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { ErrorState, ScrollContent } from '@/shared/ui'

export type Failure = 'databaseFailed' | 'databaseNewer' | 'loadFailed'

interface FailureScreenProps {
  failure: Failure
  onRetry: () => void
}

export function FailureScreen({ failure, onRetry }: FailureScreenProps) {
  const { t } = useTranslation()
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent>
        <ErrorState
          title={t(`common.${failure}.title`)}
          message={t(`common.${failure}.message`)}
          onRetry={onRetry}
        />
      </ScrollContent>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({ screen: { flex: 1 } })
