export class Printer {}
