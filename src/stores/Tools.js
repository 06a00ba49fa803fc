export class Tools {
  async restore() {}
}
