import { createFakeRegisterServer, type FakeRegisterServer } from '../register'
import { createTestApp, type TestAppOptions } from './testApp'

const openRegisters: FakeRegisterServer[] = []

afterEach(() => Promise.all(openRegisters.splice(0).map(register => register.close())))

/** A test app with a fake register of its own, which closes after the test. */
export async function createConnectedApp({
  reportPath,
  ...options
}: TestAppOptions & { reportPath?: string } = {}) {
  const register = await createFakeRegisterServer({ reportPath })
  openRegisters.push(register)
  return { register, app: await createTestApp({ ...options, registerOrigin: register.origin }) }
}
