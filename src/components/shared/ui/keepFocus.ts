const canHoldFocus = (element: Element) =>
  element.getClientRects().length > 0 && !element.closest('[inert], :disabled');

const isRegion = (target: EventTarget): target is HTMLElement =>
  target instanceof HTMLElement && target.matches('[role=group], [role=dialog], main');

/**
 * A browser drops the focus when its control goes, as Done does once pressed. This hands it to the card
 * around that control, or else to the screen in front. Returns the way to stop.
 */
export function keepFocus() {
  let holder: Element = document.body;
  let surroundings: HTMLElement[] = [];

  function handOn() {
    const hasMoved = document.activeElement !== holder && document.activeElement !== document.body;
    if (hasMoved || canHoldFocus(holder)) return;
    const heir = [...surroundings, ...document.querySelectorAll('main')].find(canHoldFocus);
    heir?.setAttribute('tabindex', '-1');
    heir?.focus({ preventScroll: true });
  }

  const check = () => requestAnimationFrame(handOn);
  // Removing or hiding an element takes its size to nothing.
  const sizes = new ResizeObserver(check);
  const attributes = new MutationObserver(check);

  function stopWatching() {
    sizes.disconnect();
    attributes.disconnect();
  }

  function follow(event: FocusEvent) {
    stopWatching();
    holder = event.target as Element;
    surroundings = event.composedPath().filter(isRegion);
    sizes.observe(holder);
    for (const element of [holder, ...surroundings]) {
      attributes.observe(element, { attributeFilter: ['disabled', 'inert'] });
    }
  }

  document.addEventListener('focusin', follow);
  return () => {
    document.removeEventListener('focusin', follow);
    stopWatching();
  };
}
