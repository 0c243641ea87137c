export interface SourceMap {
  sources: string[];
  sourcesContent: string[];
}

const UNSHIPPED_PATH = /^(bench|dev|engine|scripts|server|test)\//;

export function findBundleProblems({ sources }: SourceMap): string[] {
  return sources
    .filter(path => UNSHIPPED_PATH.test(path))
    .map(path => `${path} must not be in the app's bundle`);
}
