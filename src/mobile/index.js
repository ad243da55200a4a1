// uuid needs this polyfill before it loads.
import 'react-native-get-random-values'

import { AppRegistry } from 'react-native'

import { App } from './App'
import { apiBaseUrl, name } from './app.json'
import { createNativeServices } from './src/services/native/createNativeServices'

const services = createNativeServices()
const api = { baseUrl: apiBaseUrl }

function ReleaseApp() {
  return <App services={services} api={api} />
}

AppRegistry.registerComponent(name, () => ReleaseApp)
