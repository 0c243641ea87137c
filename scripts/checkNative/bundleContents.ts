export interface BundledModule {
  /** Slash-separated and relative to the project. */
  path: string;
  source: string;
}

const UNSHIPPED_PATH = /^(bench|dev|engine|scripts|server|test)\//;
const COMMENT = /\/\*[^]*?\*\/|^\s*\/\/.*/gm;

/** Built-ins that Node and Chromium have, but neither React Native 0.86 nor its Hermes. */
const MISSING_BUILT_IN = new RegExp(
  [
    /\b(Atomics|FinalizationRegistry|ReadableStream|SharedArrayBuffer)\b/,
    /\b(TextDecoder|WebAssembly|structuredClone)\b/,
    /\bcrypto\.(randomUUID|subtle)\b/,
    /\bIntl\.(DisplayNames|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter)\b/,
    /\bAbortSignal\.(abort|any|timeout)\b|\bsignal\??\.reason\b|\.throwIfAborted\b/,
    /\b(Map|Object)\.groupBy\b|\bArray\.fromAsync\b|\bPromise\.try\b|\bURL\.(canParse|parse)\b/,
    /\.(fromBase64|getOrInsert|toBase64|toSorted)(?=\()/,
    // Iterator helpers.
    /\.(entries|keys|values)\(\)\s*\.(every|filter|find|forEach|map|reduce|some|toArray)(?=\()/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

/** Uses that a package guards, defines itself, or has only in a function that the app never calls. */
const HARMLESS_USES: Record<string, string[] | undefined> = {
  '@tanstack/query-core': ['signal.reason'],
  axios: ['ReadableStream'],
  buffer: ['SharedArrayBuffer'],
  'drizzle-orm': ['TextDecoder', 'crypto.subtle'],
  'react-hook-form': ['crypto.randomUUID'],
  'react-native': ['structuredClone'],
  uuid: ['crypto.randomUUID'],
  zod: ['URL.canParse'],
};

function findMissingBuiltIns({ path, source }: BundledModule): string[] {
  // The engine page is a JSON string here, and runs in the WebView.
  if (path.endsWith('.json')) {
    return [];
  }
  const packageName = /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(path)?.[1];
  const names = new Set(source.replace(COMMENT, '').match(MISSING_BUILT_IN));
  return [...names]
    .filter(name => !HARMLESS_USES[packageName ?? '']?.includes(name))
    .map(name => `${path} uses ${name}, which Hermes lacks`);
}

export function findBundleProblems(modules: BundledModule[]): string[] {
  return modules.flatMap(module =>
    UNSHIPPED_PATH.test(module.path)
      ? [`${module.path} must not be in the app's bundle`]
      : findMissingBuiltIns(module),
  );
}
