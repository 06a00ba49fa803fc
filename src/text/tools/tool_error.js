/** A refusal to run a tool. `message` is shown to the user as it is. */
export class ToolError extends Error {}
