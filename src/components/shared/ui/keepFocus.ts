const isShown = (element: Element) => element.getClientRects().length > 0 && !element.closest('[inert]');

const isRegion = (target: EventTarget): target is HTMLElement =>
  target instanceof HTMLElement && target.matches('[role=group], [role=dialog], main');

/**
 * A browser drops the focus when its control goes, as Done does once pressed. This hands it to the card
 * around that control, or else to the screen in front. Returns the way to stop.
 */
export function keepFocus() {
  let surroundings: HTMLElement[] = [];

  // Removing or hiding an element takes its size to nothing.
  const watcher = new ResizeObserver(([change]) => {
    const holder = document.activeElement;
    if (!change || isShown(change.target) || (holder !== document.body && holder !== change.target)) return;
    const heir = [...surroundings, ...document.querySelectorAll('main')].find(isShown);
    heir?.setAttribute('tabindex', '-1');
    heir?.focus({ preventScroll: true });
  });

  function follow(event: FocusEvent) {
    surroundings = event.composedPath().filter(isRegion);
    watcher.disconnect();
    // The focus may have moved inside the watcher's own callback, where watching anew is an error.
    requestAnimationFrame(() => watcher.observe(event.target as Element));
  }

  document.addEventListener('focusin', follow);
  return () => {
    document.removeEventListener('focusin', follow);
    watcher.disconnect();
  };
}
