import type { ScreenReader } from '@/services/types';

let liveRegion: HTMLElement | undefined;

function addLiveRegion(): HTMLElement {
  const region = document.createElement('div');
  region.id = 'announcements';
  region.setAttribute('aria-live', 'polite');
  region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
  return document.body.appendChild(region);
}

export const browserScreenReader: ScreenReader = {
  announce(text) {
    liveRegion ??= addLiveRegion();
    // A new node each time, so that the same words are spoken again.
    liveRegion.replaceChildren(text);
  },

  focus(view) {
    if (!(view instanceof HTMLElement)) return;
    // A heading takes focus only to be read, so it gets no ring and no stop in the tab order.
    if (view.tabIndex < 0) {
      view.tabIndex = -1;
      view.style.outline = 'none';
    }
    (view as HTMLElement).focus({ preventScroll: true });
  },
};
