/** The platforms' own values of these headers reveal the system version and the user's languages. */
export const CONSTANT_HEADERS = { 'User-Agent': 'Doseshelf', 'Accept-Language': 'pl' }

/** Cookies for downloads and the HTTP cache are disabled in MainApplication and AppDelegate. */
export function fetchAnonymously(url: string, options: RequestInit): Promise<Response> {
  const headers = new Headers(options.headers)
  for (const [name, value] of Object.entries(CONSTANT_HEADERS)) headers.set(name, value)
  return fetch(url, { ...options, headers, credentials: 'omit' })
}
