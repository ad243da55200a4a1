import type { Page } from '@playwright/test'
import { SAMPLE_MEDIA } from './sampleData'

/** From the next launch, the microphone loops the sample take instead of Chromium's beep. */
export async function installSpeechMicrophone(page: Page): Promise<void> {
  await page.addInitScript((takeUrl) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext()
      const response = await fetch(takeUrl)
      const buffer = await context.decodeAudioData(await response.arrayBuffer())
      const source = new AudioBufferSourceNode(context, { buffer, loop: true })
      const destination = context.createMediaStreamDestination()
      source.connect(destination)
      source.start()
      return destination.stream
    }
  }, SAMPLE_MEDIA.takeUrl)
}
