import { runCommands } from './runCommands'
import { getServerCommands, prepareServer } from './server'

prepareServer()
await runCommands(getServerCommands())
