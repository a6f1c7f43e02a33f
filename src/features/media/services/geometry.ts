/** Width divided by height, or 1 when the size is unknown. */
export function getAspectRatio({
  width,
  height,
}: {
  width: number | null;
  height: number | null;
}): number {
  return width && height ? width / height : 1;
}
