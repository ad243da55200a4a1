// Runs the steps of a release build that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import { join, relative, resolve } from 'node:path'
import cliConfig from '../react-native.config.js'

const APP_DIRECTORY = resolve(import.meta.dirname, '..')
const OUTPUT_DIRECTORY = join(APP_DIRECTORY, 'build/native')
const PLATFORMS = ['ios', 'android']
const REACT_NATIVE_CLI = 'node_modules/.bin/react-native'
const FORBIDDEN_SOURCE_PATTERN =
  /^dev\/|node_modules\/(react-native-web|react-dom)\//
const HERMES_DIRECTORIES = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
}

function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  })
}

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'))
}

function hasPodspec(packageName) {
  return readdirSync(join(APP_DIRECTORY, 'node_modules', packageName)).some(
    (fileName) => fileName.endsWith('.podspec')
  )
}

function isLinkingDisabled(packageName, platform) {
  return cliConfig.dependencies[packageName]?.platforms[platform] === null
}

function checkAutolinking() {
  const config = JSON.parse(runCommand(REACT_NATIVE_CLI, ['config']))
  const { dependencies } = readJson(join(APP_DIRECTORY, 'package.json'))
  const packageNames = Object.keys(dependencies).filter(
    (packageName) => packageName !== 'react-native' && hasPodspec(packageName)
  )
  for (const platform of PLATFORMS) {
    assert(config.project[platform], `No ${platform} project was found`)
    const expectedNames = packageNames.filter(
      (packageName) => !isLinkingDisabled(packageName, platform)
    )
    for (const packageName of expectedNames) {
      assert(
        config.dependencies[packageName]?.platforms[platform],
        `${packageName} is not autolinked on ${platform}`
      )
    }
    console.log(`${platform}: ${expectedNames.length} libraries autolinked`)
  }
}

function checkCodegen() {
  runCommand(REACT_NATIVE_CLI, [
    'codegen',
    '--platform=all',
    `--outputPath=${join(OUTPUT_DIRECTORY, 'codegen')}`,
  ])
  console.log('Codegen: both platforms')
}

function createBundle(platform) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.jsbundle`)
  runCommand(REACT_NATIVE_CLI, [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--assets-dest=${join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ])
  return bundlePath
}

function checkBundleSources(platform, bundlePath) {
  const sources = readJson(`${bundlePath}.map`)
    .sections.flatMap((section) => section.map.sources)
    .map((source) => relative(APP_DIRECTORY, source))
  assert(sources.includes('App.tsx'), `The ${platform} bundle lacks App.tsx`)
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERN.test(source)
  )
  assert(
    forbiddenSources.length === 0,
    `The ${platform} release bundle holds ${forbiddenSources.join(', ')}`
  )
  console.log(`${platform}: ${sources.length} modules, none for development`)
}

function compileBytecode(platform, bundlePath) {
  const host = `${process.platform}-${process.arch}`
  if (!(host in HERMES_DIRECTORIES)) {
    console.log(`${platform}: bytecode skipped, hermesc has no ${host} build`)
    return
  }
  const bytecodePath = `${bundlePath}.hbc`
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[host]}/hermesc`,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]
  )
  const sizeMegabytes = (statSync(bytecodePath).size / 1e6).toFixed(1)
  console.log(`${platform}: ${sizeMegabytes} MB of Hermes bytecode`)
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
checkAutolinking()
checkCodegen()
for (const platform of PLATFORMS) {
  const bundlePath = createBundle(platform)
  checkBundleSources(platform, bundlePath)
  compileBytecode(platform, bundlePath)
}
