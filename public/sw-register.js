// A new version downloads in the background and takes over at the next launch, before anything is typed.
navigator.serviceWorker?.getRegistration().then((registration) => {
  if (!registration?.waiting) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  registration.waiting.postMessage('take-over-if-alone');
});

function register() {
  // Offline or in a private window this can fail, and the page works without it.
  navigator.serviceWorker?.register('/sw.js').catch(() => {});
}

if (document.readyState === 'complete') register();
else addEventListener('load', register);
