export function isWithinPath(path: string, rootPath: string): boolean {
  return path === rootPath || path.startsWith(`${rootPath}/`)
}

export function isDirectChild(path: string, directory: string): boolean {
  return path.slice(0, path.lastIndexOf('/')) === directory
}
