import { delay } from 'es-toolkit'
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'
import type { CameraViewProps } from '@/shared/ports'
import { drawVideoFrame } from './canvas'
import { decodeBarcode } from './decodeBarcode'

const FRAME_INTERVAL_MS = 150

export function WebcamView({ ref, mode, onCodeScanned, onError }: CameraViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null)

  useImperativeHandle(ref, () => ({
    capturePhoto: async () =>
      URL.createObjectURL(await drawVideoFrame(videoRef.current!).canvas.convertToBlob()),
  }))

  const reportError = useEffectEvent(onError)
  const scanFrame = useEffectEvent(async (video: HTMLVideoElement) => {
    if (mode !== 'scan') return
    const frame = drawVideoFrame(video).getImageData(0, 0, video.videoWidth, video.videoHeight)
    const payload = await decodeBarcode(frame)
    if (payload !== null && video.isConnected) onCodeScanned?.(payload)
  })

  useEffect(() => {
    const video = videoRef.current!
    let isMounted = true

    async function streamFrames() {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'environment', width: 1280 },
      })
      try {
        video.srcObject = stream
        await video.play()
        while (isMounted) await Promise.all([scanFrame(video), delay(FRAME_INTERVAL_MS)])
      } finally {
        stream.getTracks().forEach(track => track.stop())
      }
    }

    streamFrames().catch((error: Error) => isMounted && reportError(error))
    return () => {
      isMounted = false
    }
  }, [])

  return <video ref={videoRef} className="webcam-video" aria-hidden muted playsInline />
}
