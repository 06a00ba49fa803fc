export function FindResults() {
  return null;
}
