import { existsSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { trim } from 'es-toolkit'
import plist from 'plist'
import xcode from 'xcode'
import { name as appName } from '../../app.json'
import { version } from '../../package.json'
import { readProjectFile, resolveProjectPath } from './projectFiles'

const { objects: sections } = xcode
  .project(resolveProjectPath('ios/Doseshelf.xcodeproj/project.pbxproj'))
  .parseSync().hash.project
const objectsById = Object.assign({}, ...Object.values(sections))
const infoPlist = plist.parse(readProjectFile('ios/Doseshelf/Info.plist'))

/** The parser stores each object's comment beside it, as a string. */
function listObjects(sectionName) {
  return Object.values(sections[sectionName]).filter(entry => typeof entry === 'object')
}

function listResourceNames() {
  return listObjects('PBXResourcesBuildPhase')[0].files.map(({ value }) =>
    trim(objectsById[objectsById[value].fileRef].name, '"'),
  )
}

test('project.pbxproj refers only to objects and files that exist', () => {
  const missingIds = JSON.stringify(sections)
    .match(/\b[0-9A-F]{24}\b/g)
    .filter(id => !(id in objectsById))
  // CocoaPods generates the .xcconfig files.
  const missingPaths = listObjects('PBXFileReference')
    .filter(({ sourceTree }) => sourceTree === '"<group>"')
    .map(reference => resolveProjectPath('ios', trim(reference.path, '"')))
    .filter(filePath => path.extname(filePath) !== '.xcconfig' && !existsSync(filePath))

  expect([...missingIds, ...missingPaths]).toEqual([])
})

test.each(['Debug', 'Release'])('%s has the id, version and entitlements of the app', name => {
  const { buildSettings } = listObjects('XCBuildConfiguration').find(
    configuration => configuration.name === name && configuration.buildSettings.INFOPLIST_FILE,
  )

  expect(buildSettings).toMatchObject({
    PRODUCT_BUNDLE_IDENTIFIER: 'app.doseshelf',
    MARKETING_VERSION: version,
  })
  expect(plist.parse(readProjectFile('ios', buildSettings.CODE_SIGN_ENTITLEMENTS))).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  })
})

test('the app bundles its fonts, splash screen, permission texts and privacy manifest', () => {
  const fontNames = readdirSync(resolveProjectPath('assets/fonts')).filter(fileName =>
    fileName.endsWith('.ttf'),
  )

  expect(infoPlist.UIAppFonts).toEqual(['MaterialDesignIcons.ttf', ...fontNames])
  expect(listResourceNames()).toEqual(
    expect.arrayContaining([
      ...fontNames,
      `${infoPlist.UILaunchStoryboardName}.storyboard`,
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
    ]),
  )
})

test.each(['en', 'pl'])('each permission has a text in %s', language => {
  const strings = readProjectFile(`ios/Doseshelf/${language}.lproj/InfoPlist.strings`)
  const translatedKeys = [...strings.matchAll(/^"(\w+)" = "[^"]+";$/gm)].map(([, key]) => key)

  expect(translatedKeys).toContain('NSCalendarsFullAccessUsageDescription')
  expect(translatedKeys).toEqual(Object.keys(infoPlist).filter(key => key.endsWith('Description')))
})

test('AppDelegate starts the app and has the window that the photo cropper reads', () => {
  const appDelegate = readProjectFile('ios/Doseshelf/AppDelegate.swift')

  expect(appDelegate).toContain(`withModuleName: "${appName}"`)
  expect(appDelegate).toContain('var window: UIWindow?')
})

test('the app has no cookies, no HTTP cache and no files in the Files app', () => {
  const appDelegate = readProjectFile('ios/Doseshelf/AppDelegate.swift')

  expect(appDelegate).toContain('cookieAcceptPolicy = .never')
  expect(appDelegate).toContain('URLCache(memoryCapacity: 0, diskCapacity: 0')
  expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled')
})

test('the installed calendar library is patched to request full access', () => {
  expect(
    readProjectFile('node_modules/react-native-calendar-events/ios/RNCalendarEvents.m'),
  ).toContain('requestFullAccessToEventsWithCompletion')
})
