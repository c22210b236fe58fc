import cabinet from './cabinet.json'
import catalog from './catalog.json'
import common from './common.json'
import doses from './doses.json'
import reminders from './reminders.json'
import settings from './settings.json'
import stock from './stock.json'
import sync from './sync.json'

export const pl = { cabinet, catalog, common, doses, reminders, settings, stock, sync }
