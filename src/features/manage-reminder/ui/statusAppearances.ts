import type { Tone } from '@/shared/theme'
import type { IconName } from '@/shared/ui'
import type { DisplayStatus } from '../model/displayStatus'

export const STATUS_APPEARANCES: Record<DisplayStatus, { icon: IconName; tone: Tone }> = {
  upcoming: { icon: 'clock-outline', tone: 'secondary' },
  active: { icon: 'bell-outline', tone: 'primary' },
  due: { icon: 'bell-ring-outline', tone: 'warning' },
  paused: { icon: 'pause-circle-outline', tone: 'warning' },
  finished: { icon: 'check-circle-outline', tone: 'secondary' },
}
