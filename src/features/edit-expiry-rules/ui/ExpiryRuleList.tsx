import { useTranslation } from 'react-i18next'
import { getWarningDayCount, useSettings, type ExpiryRule } from '@/entities/settings'
import { useServices } from '@/shared/services'
import { Banner, IconButton, ListCard, ListRow, Row, Switch, Text, useAction } from '@/shared/ui'
import { deleteExpiryRule, saveExpiryRule } from '../model/expiryRuleActions'

function ExpiryRuleRow({ rule }: { rule: ExpiryRule }) {
  const { t } = useTranslation()
  const services = useServices()
  const [setEnabled] = useAction((enabled: boolean) =>
    saveExpiryRule(services, { ...rule, enabled }),
  )
  const [deleteRule] = useAction(() => deleteExpiryRule(services, rule.id))
  const label =
    rule.daysBefore === 0
      ? t('settings.expiry.onExpiryDate')
      : t('settings.expiry.daysBefore', { count: rule.daysBefore })
  return (
    <ListRow
      title={label}
      trailing={
        <Row>
          <Switch label={label} value={rule.enabled} onChange={setEnabled} />
          <IconButton
            label={t('settings.expiry.remove', { label })}
            icon="trash-can-outline"
            color="secondary"
            onPress={deleteRule}
          />
        </Row>
      }
    />
  )
}

export function ExpiryRuleList() {
  const { t } = useTranslation()
  const settings = useSettings()
  return (
    <>
      {settings.expiryRules.length > 0 && (
        <ListCard>
          {settings.expiryRules.map(rule => (
            <ExpiryRuleRow key={rule.id} rule={rule} />
          ))}
        </ListCard>
      )}
      {getWarningDayCount(settings) === null ? (
        <Banner title={t('settings.expiry.off')} message={t('settings.expiry.offMessage')} />
      ) : (
        <Text variant="detail" color="secondary">
          {t('settings.expiry.soonNote')}
        </Text>
      )}
    </>
  )
}
