import {
  RedirectError,
  type AppDependencies,
  type DownloadRequest,
  type DownloadResult,
} from '@/shared/ports'

/** Serves the same API as `registerOrigin`. The links in the report point to it. */
const ALTERNATE_ORIGIN = 'https://rejestrymedyczne.ezdrowie.gov.pl'
const MAX_REDIRECT_COUNT = 3

/** Follows a redirect only to the register, so that no other host learns the user's medicines. */
export async function downloadFromRegister(
  { registerOrigin, fileStore }: Pick<AppDependencies, 'registerOrigin' | 'fileStore'>,
  request: DownloadRequest,
): Promise<DownloadResult> {
  // Compares prefixes, because React Native's `URL` misreads the host of a URL that contains `@`.
  const findOrigin = (url: string) =>
    [registerOrigin, ALTERNATE_ORIGIN].find(origin => url.startsWith(`${origin}/`))

  let { url } = request
  for (let redirectCount = 0; ; redirectCount++) {
    try {
      return await fileStore.downloadFile({ ...request, url })
    } catch (error) {
      if (!(error instanceof RedirectError) || redirectCount === MAX_REDIRECT_COUNT) throw error
      const { location } = error
      url = /^\/(?!\/)/.test(location) ? findOrigin(url) + location : location
      if (!findOrigin(url)) throw error
    }
  }
}
