export function getDecorationStyles() {
  return [];
}
