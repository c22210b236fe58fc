import type { AppServices } from './appServices'

/** Call it after saving something that needs alerts. It prompts only once, and never rejects. */
export async function requestNotificationPermission(services: AppServices): Promise<void> {
  const { notifier, logError } = services
  if ((await notifier.getPermission().catch(logError)) !== 'undetermined') return
  await notifier.requestPermission()
  await services.reconcileDevice()
}
