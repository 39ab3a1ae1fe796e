/** Has the browser save what is at a `data:` or `blob:` address. */
export function download(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
