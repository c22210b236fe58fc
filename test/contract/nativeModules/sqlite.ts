import { zipObject } from 'es-toolkit'

/** A test assigns `engine` before the database is opened. */
export const sqliteFile = { engine: null, location: null }

export const NitroSQLiteOnLoad = { init() {} }

export const NitroSQLite = {
  open(_name, location) {
    sqliteFile.location = location
    sqliteFile.engine.open()
  },
  async executeAsync(_name, sql, parameters = []) {
    const { columnNames, rows } = await sqliteFile.engine.execute(sql, parameters)
    return { results: rows.map(values => zipObject(columnNames, values)) }
  },
}
