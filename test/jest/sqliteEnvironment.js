const { testEnvironment } = require('@react-native/jest-preset')

const ReactNativeEnvironment = require(testEnvironment)

// sqlite-wasm prints a warning for each failed statement, in addition to throwing.
globalThis.sqlite3ApiConfig = { warn() {} }

let sqliteLoading

/** sqlite-wasm is an ES module only, so it is loaded here, outside Jest's module registry. */
module.exports = class SqliteEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    this.global.loadSqlite = () =>
      (sqliteLoading ??= import('@sqlite.org/sqlite-wasm').then(module => module.default()))
  }
}
