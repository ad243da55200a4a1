// Writes the data of the Licences screen from the installed production packages.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { partition, sortBy, uniq, uniqBy } from 'es-toolkit'

const APP_DIRECTORY = resolve(import.meta.dirname, '..')
const OUTPUT_PATH = join(APP_DIRECTORY, 'src/features/settings/licenses.json')
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)([.-]|$)/i
const FONT_LICENSE_PATH = 'node_modules/@expo-google-fonts/inter/LICENSE_FONT'

function readText(path) {
  return readFileSync(join(APP_DIRECTORY, path), 'utf8')
}

/** Removes rules and the line breaks inside paragraphs, so that text wraps on a phone. */
function readParagraphs(path) {
  return readText(path)
    .replace(/^[-=]{3,}\r?$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
}

function readPackage(directory) {
  const { name, license } = JSON.parse(
    readText(join(directory, 'package.json'))
  )
  const paragraphs = readdirSync(join(APP_DIRECTORY, directory))
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .flatMap((fileName) => readParagraphs(join(directory, fileName)))
  return { name, license, paragraphs }
}

/** Optional packages are build tools for one operating system, and are left out. */
function listProductionDirectories() {
  return Object.entries(JSON.parse(readText('package-lock.json')).packages)
    .filter(([, entry]) => !entry.dev && !entry.optional && !entry.devOptional)
    .map(([directory]) => directory)
    .filter((directory) => directory.startsWith('node_modules/'))
}

const libraries = uniqBy(
  listProductionDirectories().map(readPackage),
  ({ name }) => name
)
const font = {
  name: 'Inter',
  license: 'OFL-1.1',
  paragraphs: readParagraphs(FONT_LICENSE_PATH),
}
const { dependencies } = JSON.parse(readText('package.json'))
const [directLibraries, indirectLibraries] = partition(
  sortBy(libraries, ['name']),
  ({ name }) => name in dependencies
)
const entries = [font, ...directLibraries, ...indirectLibraries]

// Most licences differ only in their copyright line, so each paragraph is stored once.
const paragraphs = uniq(entries.flatMap((entry) => entry.paragraphs))
const packages = entries.map((entry) => ({
  name: entry.name,
  license: entry.license,
  paragraphIndexes: entry.paragraphs.map((text) => paragraphs.indexOf(text)),
}))
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, paragraphs })}\n`)
