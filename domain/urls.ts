/** Links from feeds are opened only if they are web addresses. */
export function isWebUrl(url: string): boolean {
  return /^https?:\/\/\S/i.test(url);
}
