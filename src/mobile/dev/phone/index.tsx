// uuid needs this polyfill before it loads.
import 'react-native-get-random-values'

import axios from 'axios'
import { Alert, AppRegistry } from 'react-native'
import { createNativeServices } from '@/services/native/createNativeServices'
import { App } from '../../App'
import { name } from '../../app.json'
import { createDevClient, observeSignInCodes } from '../devClient'
import { createDevMenuBilling } from './createDevMenuBilling'
import { getDevServerUrl } from './getDevServerUrl'

const serverUrl = getDevServerUrl()
const devClient = createDevClient(serverUrl)
const nativeServices = createNativeServices()
const services = {
  ...nativeServices,
  billing: createDevMenuBilling(nativeServices.storage),
}
const api = {
  baseUrl: `${serverUrl}/api/v1`,
  adapter: observeSignInCodes(
    axios.getAdapter('xhr'),
    devClient,
    (email, code) => Alert.alert(code, `Sign-in code for ${email}`)
  ),
}

function DevApp() {
  return <App services={services} api={api} />
}

AppRegistry.registerComponent(name, () => DevApp)
