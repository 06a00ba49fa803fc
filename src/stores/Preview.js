export class Preview {}
