/** Has the browser keep the web app, so that it opens with no connection. */
export function keepOfflineCopy(): void {
  // Browsers offer service workers only over https and on localhost.
  navigator.serviceWorker?.register('/service-worker.js').catch(console.warn);
}
