import type { ElementHandle, Page } from '@playwright/test'

/**
 * Emulates a phone's text size setting, which react-native-web lacks, until the
 * returned element is removed. Text that is part of a picture keeps its size:
 * text with an inline `fontSize`, such as subtitles, and text inside an `img` role.
 */
export async function addFontScaleStyle(
  page: Page,
  fontScale: number
): Promise<ElementHandle> {
  const content = await page.evaluate((scale) => {
    const rules = [...document.styleSheets]
      .flatMap((sheet) => [...sheet.cssRules])
      .filter((rule) => rule instanceof CSSStyleRule)
    let css = ''
    for (const { selectorText, style } of rules) {
      for (const property of ['font-size', 'line-height']) {
        const value = style.getPropertyValue(property)
        if (value.endsWith('px')) {
          css += `${selectorText}:not([role="img"] *) { ${property}: calc(${value} * ${scale}) }`
        }
      }
    }
    return css
  }, fontScale)
  return page.addStyleTag({ content })
}
