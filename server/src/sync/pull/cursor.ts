export interface Cursor {
  /** The device has every record up to this sequence number. */
  sequence: number;
  /** The user's row in `feed_resets` when the page was read; 0 without one. */
  resetSequence: number;
  /** The newest commit when the page was read. */
  commitSequence: number;
  commitId: string;
}

const CURSOR_PATTERN =
  /^(\d{1,15})\.(\d{1,15})\.(\d{1,15})\.([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export function formatCursor(cursor: Cursor): string {
  return [cursor.sequence, cursor.resetSequence, cursor.commitSequence, cursor.commitId].join('.');
}

/** Returns null for text that `formatCursor` did not produce. */
export function parseCursor(text: string): Cursor | null {
  const [, sequence, resetSequence, commitSequence, commitId] = CURSOR_PATTERN.exec(text) ?? [];
  if (!commitId) {
    return null;
  }
  return {
    sequence: Number(sequence),
    resetSequence: Number(resetSequence),
    commitSequence: Number(commitSequence),
    commitId,
  };
}
