import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { createStyles, type Tone } from '@/shared/theme'
import { Button } from '../controls/Button'
import { Decoration } from '../primitives/Decoration'
import { Column } from '../primitives/Flex'
import type { IconName } from '../primitives/Icon'
import { IconTile } from '../primitives/IconTile'
import { Spinner } from '../primitives/Spinner'
import { Text } from '../primitives/Text'

interface EmptyStateProps {
  icon: IconName
  title: string
  message?: string
  tone?: Tone
  /** Buttons. */
  children?: ReactNode
}

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  const styles = useStyles()
  return (
    <Column gap="md" style={styles.state}>
      <Decoration>
        <IconTile icon={icon} tone={tone} size={80} isRound />
      </Decoration>
      <Column style={styles.block}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        {!!message && (
          <Text color="secondary" isCentered>
            {message}
          </Text>
        )}
      </Column>
      {children && <Column style={styles.block}>{children}</Column>}
    </Column>
  )
}

interface ErrorStateProps {
  title?: string
  message?: string
  onRetry: () => void
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('common.loadFailed.title')}
      message={message ?? (title ? undefined : t('common.loadFailed.message'))}
    >
      <Button label={t('common.actions.retry')} onPress={onRetry} />
    </EmptyState>
  )
}

export function LoadingState({ label }: { label?: string }) {
  const { t } = useTranslation()
  return (
    <Column gap="md" role="status" style={useStyles().state}>
      <Spinner size="large" />
      <Text color="secondary" isCentered>
        {label ?? t('common.loading')}
      </Text>
    </Column>
  )
}

const useStyles = createStyles(({ spacing, hasLargeText }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: hasLargeText ? spacing.none : spacing.md,
    paddingVertical: spacing.xl,
  },
  block: { width: '100%', maxWidth: 320 },
}))
