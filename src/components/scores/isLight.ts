const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
/** Where black and white letters have the same contrast, of just over 4.5. */
const EVEN_LUMINANCE = 0.179;

/** Whether a colour such as `#FFB612` is too light for white letters. */
export function isLight(hex: string): boolean {
  const luminance = LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * ((channel + 0.055) / 1.055) ** 2.4;
  }, 0);
  return luminance > EVEN_LUMINANCE;
}
