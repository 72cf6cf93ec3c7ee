// A separate file, because the content security policy forbids inline scripts.
// Browsers provide `serviceWorker` on https and localhost only.
addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'));
