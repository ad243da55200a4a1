import { runCommands } from './runCommands'
import { getServerCommands, prepareServer } from './server'

prepareServer()
await runCommands([
  ...getServerCommands(),
  { name: 'metro', command: 'npm --silent --prefix src/mobile start' },
  { name: 'preview', command: 'npm --silent --prefix src/mobile run preview' },
])
