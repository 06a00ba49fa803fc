export class Sync {
  async restore() {}

  start() {}
}
