import i18n from 'i18next'
import { initReactI18next } from 'react-i18next'
import { englishNamespaces } from './resources'

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: englishNamespaces },
  // React renders strings as text, so interpolated values need no escaping.
  interpolation: { escapeValue: false },
})

export { i18n }
