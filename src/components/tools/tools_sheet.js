export function ToolsSheet() {
  return null;
}
