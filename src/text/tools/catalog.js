export const TOOL_SECTIONS = [];
