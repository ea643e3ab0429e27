/** The words of anything thrown. Native modules reject with plain objects. */
export function messageOf(error: unknown): string {
  return (error as {message?: string} | null)?.message ?? String(error);
}
