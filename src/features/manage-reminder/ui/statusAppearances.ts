import type { ReminderStatus } from '@/entities/dose-reminder'
import type { Tone } from '@/shared/theme'
import type { IconName } from '@/shared/ui'

export const STATUS_APPEARANCES: Record<ReminderStatus, { icon: IconName; tone: Tone }> = {
  upcoming: { icon: 'clock-outline', tone: 'secondary' },
  active: { icon: 'bell-outline', tone: 'primary' },
  paused: { icon: 'pause-circle-outline', tone: 'warning' },
  finished: { icon: 'check-circle-outline', tone: 'secondary' },
}
