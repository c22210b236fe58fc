import { useQuery } from '@tanstack/react-query'
import { useServices, type AppServices } from '@/shared/services'

const FLAG_KEY = 'acknowledgedTimeZone'

/**
 * The zone that the user last saw doses in. Its first use stores the current zone, so call it at
 * start too: otherwise a change before the first visit to Today would go unnoticed.
 */
export function useAcknowledgedTimeZone(): string | undefined {
  const { flagStore, clock } = useServices()
  return useQuery({
    queryKey: [FLAG_KEY],
    async queryFn() {
      const storedZone = await flagStore.getFlag(FLAG_KEY)
      if (storedZone === null) await flagStore.setFlag(FLAG_KEY, clock.getTimeZone())
      return storedZone ?? clock.getTimeZone()
    },
  }).data
}

export async function acknowledgeTimeZone(
  { flagStore, queryClient }: AppServices,
  timeZone: string,
) {
  await flagStore.setFlag(FLAG_KEY, timeZone)
  queryClient.setQueryData([FLAG_KEY], timeZone)
}
