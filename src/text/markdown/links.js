export function isOpenableUrl(url) {
  return /^(https?:\/\/|mailto:)/i.test(url);
}
