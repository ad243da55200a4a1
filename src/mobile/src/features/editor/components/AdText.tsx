import { useConfig } from '@/api/useConfig'
import type { TextStyleName } from '@/api/generated/model'
import { StyledText, type StyledTextProps } from './StyledText'

type AdTextProps = Omit<StyledTextProps, 'textStyle'> & {
  styleName: TextStyleName
}

/** Draws text in one of the server's named styles, as the rendered ad shows it. */
export function AdText({ styleName, ...props }: AdTextProps) {
  const textStyle = useConfig().text_styles[styleName]
  return <StyledText {...props} textStyle={textStyle} />
}
