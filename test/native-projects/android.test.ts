import { readdirSync } from 'node:fs'
import path from 'node:path'
import { XMLParser } from 'fast-xml-parser'
import { name as appName } from '../../app.json'
import { dependencies, version } from '../../package.json'
import { readProjectFile, resolveProjectPath } from './projectFiles'

const MAIN_DIRECTORY = 'android/app/src/main'
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
})

function parseXmlFile(filePath) {
  return parser.parse(readProjectFile(MAIN_DIRECTORY, filePath), true)
}

const { manifest } = parseXmlFile('AndroidManifest.xml')
const appGradle = readProjectFile('android/app/build.gradle')

test('the project has the id, version and component name of the app', () => {
  expect(appGradle).toContain('applicationId "app.doseshelf"')
  expect(appGradle).toContain(`versionName "${version}"`)
  expect(readProjectFile(MAIN_DIRECTORY, 'java/app/doseshelf/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${appName}"`,
  )
})

test('every XML file is well-formed and refers only to resources that exist', () => {
  const definedResources = []
  const usedResources = ['@drawable/ic_notification']
  const filePaths = readdirSync(resolveProjectPath(MAIN_DIRECTORY), { recursive: true })
  for (const filePath of filePaths.filter(entry => entry.endsWith('.xml'))) {
    parseXmlFile(filePath)
    const content = readProjectFile(MAIN_DIRECTORY, filePath)
    const { dir, name } = path.parse(filePath)
    definedResources.push(`@${path.basename(dir).split('-')[0]}/${name}`)
    for (const [, type, valueName] of content.matchAll(/<(color|string|style) name="(\w+)"/g)) {
      definedResources.push(`@${type}/${valueName}`)
    }
    // AppCompat defines the resources that start with abc_.
    usedResources.push(...(content.match(/@[a-z]+\/(?!abc_)\w+/g) ?? []))
  }

  expect(definedResources).toEqual(expect.arrayContaining(usedResources))
})

// Notifee's core is a prebuilt archive, whose permissions docs/phone-build.md lists.
test("the app's and the libraries' manifests request only permissions that the app uses", () => {
  const manifests = Object.keys(dependencies)
    .filter(name => readdirSync(resolveProjectPath('node_modules', name)).includes('android'))
    .flatMap(name => {
      const directory = resolveProjectPath('node_modules', name, 'android/src/main')
      const fileNames = readdirSync(directory).filter(entry => entry.startsWith('AndroidManifest'))
      return fileNames.map(fileName => readProjectFile(directory, fileName))
    })
    .concat(readProjectFile(MAIN_DIRECTORY, 'AndroidManifest.xml'))
  const permissions = new Set(manifests.join().match(/android\.permission\.\w+/g))
  for (const { name, node } of manifest['uses-permission']) {
    if (node === 'remove') permissions.delete(name)
  }

  expect([...permissions].map(name => name.split('.').at(-1)).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'READ_CALENDAR',
    'READ_EXTERNAL_STORAGE',
    'WAKE_LOCK',
    'WRITE_CALENDAR',
    'WRITE_EXTERNAL_STORAGE',
  ])
})

test.each(['cloud-backup', 'device-transfer'])('%s excludes all app data', section => {
  const rules = parseXmlFile('res/xml/data_extraction_rules.xml')['data-extraction-rules']

  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  })
  expect(rules[section].exclude).toEqual(
    ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({ domain, path: '.' })),
  )
})

test("the manifest removes ML Kit's telemetry uploader", () => {
  expect(manifest.application.service).toContainEqual({
    name: 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    node: 'remove',
  })
})

test('a receiver is registered for changes of the clock and the time zone', () => {
  expect(manifest.application.receiver).toMatchObject({
    name: '.TimeChangeReceiver',
    'intent-filter': {
      action: ['TIME_SET', 'TIMEZONE_CHANGED'].map(name => ({
        name: `android.intent.action.${name}`,
      })),
    },
  })
})

test('the HTTP client has no cookies and no cache', () => {
  expect(readProjectFile(MAIN_DIRECTORY, 'java/app/doseshelf/MainApplication.kt')).toMatch(
    /setOkHttpClientFactory {\s+\S+createClientBuilder\(\)\.cookieJar\(EmptyCookieJar\)/,
  )
})

test("the Maven repository of Notifee's core lists a version", () => {
  const [, directory] = /notifeeRepository = file\("(.+)"\)/.exec(
    readProjectFile('android/build.gradle'),
  )

  expect(readProjectFile('android', directory, 'app/notifee/core/maven-metadata.xml')).toContain(
    '<version>',
  )
})

// Otherwise Notifee compiles, selects the legacy architecture, and delivers no event.
test('the property that Notifee reads by reflection exists and is not minified', () => {
  expect(
    readProjectFile(
      'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react',
      'defaults/DefaultNewArchitectureEntryPoint.kt',
    ),
  ).toMatch(/@JvmStatic\s+public val bridgelessEnabled/)
  expect(appGradle).not.toContain('minifyEnabled')
})

test('the release build is not signed with the debug key', () => {
  expect(appGradle).not.toMatch(/signingConfigs\.debug|debug\.keystore/)
})
