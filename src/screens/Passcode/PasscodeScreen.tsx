export function PasscodeScreen(): null {
  return null;
}
