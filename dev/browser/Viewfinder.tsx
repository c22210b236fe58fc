import { useImperativeHandle } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { create } from 'zustand'
import type { CameraViewProps } from '@/shared/ports'
import samplePackUri from './samplePack.svg?no-inline'
import { WebcamView } from './WebcamView'

export const useCameraSource = create(() => ({ isWebcamEnabled: false }))

/** Without the webcam, every photo shows the same drawn pack. */
function StillView({ ref, mode }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => samplePackUri }))
  return (
    mode === 'photo' && <Image source={{ uri: samplePackUri }} style={StyleSheet.absoluteFill} />
  )
}

export function Viewfinder(props: CameraViewProps) {
  const { isWebcamEnabled } = useCameraSource()
  return (
    <View style={props.style}>
      {isWebcamEnabled && props.isActive ? <WebcamView {...props} /> : <StillView {...props} />}
    </View>
  )
}
