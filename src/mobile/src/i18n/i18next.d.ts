import 'i18next'
import type { englishNamespaces } from './resources'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof englishNamespaces
  }
}
