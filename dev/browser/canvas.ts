export function createCanvasContext(
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D {
  return new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!
}

export function drawVideoFrame(video: HTMLVideoElement): OffscreenCanvasRenderingContext2D {
  const context = createCanvasContext(video.videoWidth, video.videoHeight)
  context.drawImage(video, 0, 0)
  return context
}
