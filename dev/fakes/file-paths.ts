/** The entries directly inside `directoryPath`, for a store that keeps only files' full paths. */
export function listChildNames(filePaths: string[], directoryPath: string): string[] {
  const prefix = `${directoryPath}/`;
  const names = filePaths
    .filter((path) => path.startsWith(prefix))
    .map((path) => path.slice(prefix.length).replace(/\/.*/, ''));
  return [...new Set(names)];
}
