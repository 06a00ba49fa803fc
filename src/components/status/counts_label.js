export function CountsLabel() {
  return null;
}
