interface CacheEntry {
  size?: number;
  modificationTime?: number;
}

/** Returns the oldest entries, without which the others total at most `maxBytes`. */
export function selectEvictedEntries<Entry extends CacheEntry>(
  entries: Entry[],
  maxBytes: number,
): Entry[] {
  const newestFirst = [...entries].sort(
    (a, b) => (b.modificationTime ?? 0) - (a.modificationTime ?? 0),
  );
  let totalBytes = 0;
  return newestFirst.filter(({ size = 0 }) => {
    totalBytes += size;
    return totalBytes > maxBytes;
  });
}
