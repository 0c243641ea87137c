/** Returns the code with which a native module rejected a promise. */
export function getRejectionCode(error: unknown): string | undefined {
  return (error as { code?: string }).code;
}
