/** The length used by every text limit: code points after trimming. */
export function countCodePoints(text: string): number {
  return Array.from(text.trim()).length;
}
