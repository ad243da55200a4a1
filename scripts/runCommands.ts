import concurrently, { type ConcurrentlyCommandInput } from 'concurrently'

/** Runs `commands` side by side. When one exits, or on Ctrl-C, all stop. */
export async function runCommands(
  commands: ConcurrentlyCommandInput[]
): Promise<void> {
  const { result } = concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    killTimeout: 5000,
    prefixColors: 'auto',
  })
  // concurrently has already printed each command's exit code.
  await result.catch(() => process.exit(1))
}
