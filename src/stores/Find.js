export class Find {
  getVisibleMatches() {
    return {ranges: [], current: null};
  }
}
