/** Tracking pixels, share buttons, avatars and emoji. */
const DECORATION_URL_PATTERNS = [
  /^data:/i,
  /\/(~r|~ff|emoji|smilies)\//i,
  /(gravatar\.com|doubleclick\.net)\//i,
  /\/(facebook|twitter|email|share|rss|pixel|spacer)\.(gif|png)/i,
];
const MIN_SIDE_PIXELS = 50;

/** Outlets reuse a stock photo for a few items, so a lower count is not a template image. */
const MIN_TEMPLATE_IMAGE_COUNT = 5;

export function isDecorationUrl(url: string): boolean {
  return DECORATION_URL_PATTERNS.some((pattern) => pattern.test(url));
}

/** Whether an `<img>` element with these attributes can serve as a thumbnail. */
export function isThumbnailCandidate({ src, width, height }: Record<string, string>): boolean {
  const isTooSmall = [width, height].some(
    (side = '') => !side.endsWith('%') && parseInt(side, 10) < MIN_SIDE_PIXELS,
  );
  return !!src && !isTooSmall && !isDecorationUrl(src);
}

/** Whether an image embedded in `useCount` of a feed's `itemCount` items is a logo or a button. */
export function isTemplateImage(useCount: number, itemCount: number): boolean {
  return useCount >= MIN_TEMPLATE_IMAGE_COUNT && useCount > itemCount / 3;
}
