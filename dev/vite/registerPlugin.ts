import type { Connect, Plugin } from 'vite'
import { createFakeRegister } from '../../test/register'

/** Serves the register's API on the preview's origin: the fake, or a proxy to REGISTER_URL. */
export function createRegisterPlugin(): Plugin {
  const { REGISTER_URL, REGISTER_REPORT } = process.env
  if (REGISTER_URL) {
    const proxy = { '/api/': { target: REGISTER_URL, changeOrigin: true } }
    return { name: 'register-proxy', config: () => ({ server: { proxy } }) }
  }

  function mountRegister({ middlewares }: { middlewares: Connect.Server }) {
    middlewares.use(createFakeRegister({ reportPath: REGISTER_REPORT || undefined }).handleRequest)
  }
  return {
    name: 'fake-register',
    configureServer: mountRegister,
    configurePreviewServer: mountRegister,
  }
}
