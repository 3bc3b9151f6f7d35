/** Upper bounds of Commissioner Bold's advance widths, in em. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[\s.,'’·ijl]/, 0.3],
  [/[frt_]/, 0.43],
  [/[a-ln-vx-z]/, 0.6],
  [/[\d+−$€£¥]/, 0.64],
  [/[#A-LNPR-VX-Z]/, 0.75],
];
const DEFAULT_CHARACTER_WIDTH = 1;

/** Returns a width that `text` does not exceed at `fontSize`. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const widthInEm = Array.from(text).reduce((sum, character) => {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    return sum + (match?.[1] ?? DEFAULT_CHARACTER_WIDTH);
  }, 0);
  return widthInEm * fontSize;
}
