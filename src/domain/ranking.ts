export interface TagTotal {
  /** Null for the entries without a tag. */
  tagName: string | null;
  /** Positive for both entry types. */
  totalMinor: number;
  entryCount: number;
}
