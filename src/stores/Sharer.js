export class Sharer {}
