/* global jest */
const { configure } = require('@testing-library/react-native')

configure({ asyncUtilTimeout: 15_000 })

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)
