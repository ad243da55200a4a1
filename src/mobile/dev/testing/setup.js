/* global afterEach, jest */
const { cleanup, configure } = require('@testing-library/react-native/pure')

configure({ asyncUtilTimeout: 15_000 })

// The library's own hook runs later and yields to the event loop before it
// unmounts, which would let the app's timers update state outside `act`.
afterEach(cleanup)

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)
