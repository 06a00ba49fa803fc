export function InspectorSheet() {
  return null;
}
