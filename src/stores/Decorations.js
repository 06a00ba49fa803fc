export class Decorations {}
