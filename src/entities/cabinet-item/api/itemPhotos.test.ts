import { createTestApp } from '../../../../test/helpers'
import { buildCabinetItem } from '../../../../test/helpers/buildCabinetItem'
import { upsertCabinetItems } from './cabinetItemRepository'
import { storePhoto } from './itemPhotos'

test('a restart deletes the photo of a form that was never saved', async () => {
  const app = await createTestApp()
  const photoPath = await storePhoto(app.services, 'file:///saved.jpg')
  await app.runTransaction(upsertCabinetItems, [buildCabinetItem({ photoPath })])
  await storePhoto(app.services, 'file:///unsaved.jpg')

  await app.restart()
  await app.waitUntilIdle()

  expect(await app.device.files.listPaths()).toEqual([photoPath])
})

test('storePhoto returns null when the user cancels the crop', async () => {
  const app = await createTestApp()
  app.device.photoPicker.cancelledStep = 'crop'
  expect(await storePhoto(app.services, 'file:///photo.jpg')).toBeNull()
})
