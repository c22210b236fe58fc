import { execFileSync } from 'node:child_process'

const PATH_RULE = 'import/no-restricted-paths'
const IMPORT_RULE = 'no-restricted-imports'

const CASES = [
  ['src/shared/lib', "export * from '@/entities/settings'", [PATH_RULE]],
  ['src/shared/lib', "export * from '../../entities/settings'", [PATH_RULE]],
  ['src/entities/settings', "export * from '@/entities/cabinet-item'", [PATH_RULE]],
  ['src/entities/settings', "export * from '@/features/record-dose'", [PATH_RULE]],
  ['src/features/record-dose', "export * from '@/app'", [PATH_RULE]],
  ['src/app', "export * from '@/native/calendarGateway'", [PATH_RULE]],
  ['src/app', "export * from '../../dev/fakes/fakeClock'", [PATH_RULE]],
  ['src/native', "export * from '@/entities/settings'", [PATH_RULE]],
  ['src/app', "export * from '@/entities/settings/model/settings'", [IMPORT_RULE]],
  ['src/app', "import '@notifee/react-native'", [IMPORT_RULE]],
  ['src/app', 'export const sorted = [2, 1].toSorted()', ['no-restricted-properties']],
  ['src/app', 'export const copy = structuredClone({})', ['no-restricted-globals']],
  ['src/app', 'export const timestamp = Date.now()', ['no-restricted-syntax']],
  ['src/entities/cabinet-item', "export * from '@/entities/settings'", []],
  ['src/native', "import '@notifee/react-native'", []],
]

// A separate process keeps Jest's module resolution away from ESLint's plugins.
const LINT_SCRIPT = `
  const eslint = new (require('eslint').ESLint)()
  const linting = JSON.parse(process.argv[1]).map(async ([directory, code]) => {
    const [{ messages }] = await eslint.lintText(code, { filePath: directory + '/probe.ts' })
    return [directory, code, messages.map(message => message.ruleId)]
  })
  Promise.all(linting).then(results => console.log(JSON.stringify(results)))
`

test('lint enforces the import direction and bans what the phone lacks', () => {
  const output = execFileSync(process.execPath, ['-e', LINT_SCRIPT, JSON.stringify(CASES)])
  expect(JSON.parse(output)).toEqual(CASES)
})
