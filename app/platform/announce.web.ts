// A live region has to exist before its content changes.
const liveRegion = document.body.appendChild(document.createElement('div'));
liveRegion.setAttribute('aria-live', 'polite');
liveRegion.id = 'announcer';
liveRegion.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announceMessage(message: string): void {
  requestAnimationFrame(() => liveRegion.replaceChildren(message));
}
