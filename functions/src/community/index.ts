export function communityFunctions(): object {
  return {};
}
