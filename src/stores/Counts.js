export class Counts {}
