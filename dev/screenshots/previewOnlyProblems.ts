/** Console messages that no phone prints. Every other error or warning fails the run. */
const PREVIEW_ONLY_PATTERNS = [
  // react-native-web has no native animation driver, which the toast library requests.
  /`useNativeDriver` is not supported/,
  // The sheet library's web-only file calls findNodeHandle, which react-native-web lacks.
  /could not find scrollable ref/,
  // react-native-web renders the toast and its action as nested <button> elements. React reports
  // any such nesting twice; the first message still exposes one outside the toast.
  /cannot be a descendant of.*<NotifierRoot>/s,
  /cannot contain a nested/,
  // Chromium reports reads from software WebGL as a performance problem.
  /GPU stall due to ReadPixels/,
];

export function isPreviewOnlyProblem(text: string): boolean {
  return PREVIEW_ONLY_PATTERNS.some(pattern => pattern.test(text));
}
