import { useState } from 'react'
import { useStore } from 'zustand'
import { chooseFile } from '../browser/chooseFile'
import { decodeBarcode } from '../browser/decodeBarcode'
import { useCameraSource } from '../browser/Viewfinder'
import { CheckboxField } from './fields'
import { listSamplePacks } from './samplePacks'
import { Section, type DeviceProps } from './Section'

export function CameraSection({ device }: DeviceProps) {
  const isCodeQueued = useStore(device.camera.codeStore, state => state.payload !== null)
  const { isWebcamEnabled } = useCameraSource()
  const [isImageUnreadable, setIsImageUnreadable] = useState(false)

  function showCode(payload: string | null) {
    setIsImageUnreadable(payload === null)
    if (payload !== null) window.previewDevice.scanCode(payload)
  }

  async function showImageFile() {
    const file = await chooseFile('image/*')
    if (file) showCode(await decodeBarcode(file))
  }

  return (
    <Section title="Show a pack to the camera">
      <div className="sample-packs">
        {listSamplePacks(device.clock.getTimestamp()).map(({ name, detail, payload }) => (
          <button key={name} title={payload} onClick={() => showCode(payload)}>
            {name}
            <small>{detail}</small>
          </button>
        ))}
      </div>
      <form
        className="row"
        action={form => showCode(String(form.get('payload')).replaceAll('<GS>', '\x1d'))}
      >
        <input name="payload" aria-label="Payload" placeholder="Payload; <GS> separates" required />
        <button>Show</button>
        <button type="button" onClick={showImageFile}>
          Image file…
        </button>
      </form>
      <CheckboxField
        label="Use the webcam"
        value={isWebcamEnabled}
        onChange={isEnabled => useCameraSource.setState({ isWebcamEnabled: isEnabled })}
      />
      {isImageUnreadable && <p role="status">No code was found in that image.</p>}
      {isCodeQueued && <p role="status">The pack is ready. Open a scanner in the app.</p>}
    </Section>
  )
}
