import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollContent, StackLayout, StepIndicator } from '@/shared/ui'

const STEPS = ['scan', 'photo', 'details'] as const

interface StepLayoutProps {
  step: (typeof STEPS)[number]
  actions: ReactNode
  children: ReactNode
}

export function StepLayout({ step, actions, children }: StepLayoutProps) {
  const { t } = useTranslation()
  return (
    <StackLayout title={t('cabinet.add.title')} actions={actions}>
      <ScrollContent gap="card">
        <StepIndicator
          labels={STEPS.map(name => t(`cabinet.add.steps.${name}`))}
          currentIndex={STEPS.indexOf(step)}
        />
        {children}
      </ScrollContent>
    </StackLayout>
  )
}
