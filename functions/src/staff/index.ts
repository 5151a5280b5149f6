export function staffFunctions(): object {
  return {};
}
