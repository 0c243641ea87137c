/** Returns e.g. "Downloads › Parts › hook.stl". The spaces let a long path wrap. */
export function formatPath(path: string): string {
  return path.split('/').filter(Boolean).join(' › ');
}

/** Returns formatPath of the directory that contains the file at `path`. */
export function formatParentPath(path: string): string {
  return formatPath(path.slice(0, path.lastIndexOf('/') + 1));
}
