import { render, screen } from '@testing-library/react-native'
import { NativeVideoPlayer } from './NativeVideoPlayer'

jest.mock('react-native-video', () => 'Video')

test.each([
  [true, 0],
  [false, 0.32],
])('with isMuted %s, the native volume is %d', async (isMuted, expected) => {
  await render(
    <NativeVideoPlayer
      testID="player"
      uri="file:///clip.mp4"
      isPaused
      isMuted={isMuted}
      volume={0.32}
    />
  )

  expect(screen.getByTestId('player')).toHaveProp('volume', expected)
})
