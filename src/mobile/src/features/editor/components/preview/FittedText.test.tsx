import { fireEvent, render, screen } from '@testing-library/react-native'
import { config } from '../../../../../dev/api/records'
import { FittedText } from './FittedText'

const TEXT_STYLE = { ...config.text_styles.pop, font_size: 100, padding_x: 0 }

test.each([
  ['words that fit keep their size', 90, 100],
  ['a word wider than the box shrinks the text', 194, 50],
  ['a word that needs less than minScale is left to break', 388, 100],
])('%s', async (_name, wordWidth, expectedFontSize) => {
  await render(
    <FittedText
      text="So WARM"
      textStyle={TEXT_STYLE}
      scale={1}
      minScale={0.5}
      maxWidth={100}
    />
  )
  const [probe] = screen.getAllByText('So WARM', {
    includeHiddenElements: true,
  })

  await fireEvent(probe, 'layout', {
    nativeEvent: { layout: { width: wordWidth } },
  })

  expect(screen.getByText('So WARM')).toHaveStyle({
    fontSize: expectedFontSize,
  })
})
