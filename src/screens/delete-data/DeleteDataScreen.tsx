import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useResetNavigation, type StackScreenProps } from '@/shared/navigation'
import { useServices } from '@/shared/services'
import {
  Banner,
  Button,
  ListCard,
  ListRow,
  ScrollContent,
  StackLayout,
  TextField,
  useAction,
  useDialog,
  useToast,
} from '@/shared/ui'
import { deleteAllData } from './deleteAllData'

const CONFIRMATION_WORD = 'DELETE'

export function DeleteDataScreen({ navigation }: StackScreenProps<'DeleteData'>) {
  const { t } = useTranslation()
  const services = useServices()
  const showToast = useToast()
  const { showNotice } = useDialog()
  const resetNavigation = useResetNavigation()
  const [typedText, setTypedText] = useState('')

  const [deleteData, isDeleting] = useAction(async () => {
    const { isComplete, hasRemainingEvents } = await deleteAllData(services)
    resetNavigation()
    const texts = t('settings.deleteData', { returnObjects: true })
    if (isComplete && !hasRemainingEvents) showToast({ title: texts.done })
    if (hasRemainingEvents) await showNotice(texts.eventsRemain)
    if (!isComplete) await showNotice(texts.incomplete)
  }, t('settings.deleteData.failed'))

  return (
    <StackLayout
      title={t('settings.deleteData.title')}
      actions={
        <Button
          label={t('settings.deleteData.confirm')}
          variant="danger"
          isDisabled={typedText.trim() !== CONFIRMATION_WORD}
          isLoading={isDeleting}
          onPress={deleteData}
        />
      }
    >
      <ScrollContent gap="card">
        <Banner
          tone="danger"
          icon="alert-outline"
          title={t('settings.deleteData.warning')}
          message={t('settings.deleteData.message')}
        />
        <ListCard>
          <ListRow
            icon="content-save-outline"
            title={t('settings.deleteData.backUpFirst')}
            onPress={() => navigation.navigate('Backup')}
          />
        </ListCard>
        <TextField
          label={t('settings.deleteData.prompt', { word: CONFIRMATION_WORD })}
          hint={t('settings.deleteData.hint')}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </ScrollContent>
    </StackLayout>
  )
}
