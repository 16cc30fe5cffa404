/** A code not seen for this long has left the camera's view. Cameras report it several times a second. */
const OUT_OF_VIEW_MS = 1500;

/** Says whether a sighting is a new scan. While paused nothing is, and a code shown meanwhile counts once the pause ends. */
export type RepeatFilter = (code: string, timeMs: number, isPaused: boolean) => boolean;

export function createRepeatFilter(): RepeatFilter {
  const lastSeenMs = new Map<string, number>();
  return (code, timeMs, isPaused) => {
    for (const [seenCode, seenMs] of lastSeenMs) {
      if (timeMs - seenMs > OUT_OF_VIEW_MS) lastSeenMs.delete(seenCode);
    }
    const isInView = lastSeenMs.has(code);
    if (isInView || !isPaused) lastSeenMs.set(code, timeMs);
    return !isInView && !isPaused;
  };
}

/** Ten digits, or a pass reference that has a letter in it. */
const TRAILING_CODE_PATTERN = /(\d{10}|(?=\d*[A-Z])[A-Z\d]{8})$/;

/** A keyboard-type reader appends its code to whatever was typed into the field. */
export function splitReaderInput(text: string): { typedText: string; code: string | undefined } {
  const trimmed = text.trim();
  return { typedText: trimmed.replace(TRAILING_CODE_PATTERN, ''), code: TRAILING_CODE_PATTERN.exec(trimmed)?.[0] };
}
