/** File names join words with underscores, where text does not wrap without a zero-width space. */
export function addLineBreakPoints(name: string): string {
  return name.replace(/_/g, '_\u200b');
}
