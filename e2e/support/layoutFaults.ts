/** Runs in the page. Lists what a careful eye would find wrong with the layout of the top screen or dialog. */
export function layoutFaults(): string[] {
  const app = document.getElementById('app');
  const faults = new Set<string>();
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[inert]') &&
    !isBackgroundScreen(element);
  const quote = (node) => `"${(node.getAttribute?.('aria-label') ?? node.textContent).slice(0, 60)}"`;
  const scrolls = (element) => /auto|scroll/.test(getComputedStyle(element).overflowY);
  const ancestors = (element) =>
    element && element !== app.parentElement ? [element, ...ancestors(element.parentElement)] : [];

  function isBackgroundScreen(element) {
    return ancestors(element).some((each) => each.ariaHidden === 'true' && each.querySelector('h1'));
  }

  function rectsOf(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  }

  function isClipped(rect, element) {
    let canScroll = false;
    return ancestors(element).some((each) => {
      const box = each.getBoundingClientRect();
      const style = getComputedStyle(each);
      canScroll ||= scrolls(each);
      if (style.display === 'contents') return false;
      const hasEdges = style.overflowX !== 'visible' || style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      const outSideways = rect.left < box.left - 1 || rect.right > box.right + 1;
      return (
        hasEdges && (outSideways || (!canScroll && (rect.top < box.top - 1 || rect.bottom > box.bottom + 1)))
      );
    });
  }

  const words = [];
  const walker = document.createTreeWalker(app, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (!isShown(element) || element.tagName === 'TEXTAREA') continue;
    const { fontSize, textOverflow } = getComputedStyle(element);
    if (parseFloat(fontSize) < 14) faults.add(`${quote(node)} is smaller than 14`);
    if (textOverflow === 'ellipsis') faults.add(`${quote(node)} can end in an ellipsis`);

    for (const { 0: word, index } of node.textContent.matchAll(/[^ \n\-–—/]+/g)) {
      const rects = rectsOf(node, index, index + word.length);
      if (rects.some((rect) => Math.abs(rect.top - rects[0].top) > rect.height / 2))
        faults.add(`"${word}" is split across lines`);
      if (rects.some((rect) => isClipped(rect, element))) faults.add(`${quote(node)} is clipped`);
      words.push(...rects.map((rect) => ({ node, rect, scroller: ancestors(element).find(scrolls) })));
    }
  }

  for (const [index, a] of words.entries()) {
    for (const b of words.slice(index + 1)) {
      const across = Math.min(a.rect.right, b.rect.right) - Math.max(a.rect.left, b.rect.left);
      const down = Math.min(a.rect.bottom, b.rect.bottom) - Math.max(a.rect.top, b.rect.top);
      if (a.node !== b.node && a.scroller === b.scroller && across > 1 && down > 2)
        faults.add(`${quote(a.node)} overlaps ${quote(b.node)}`);
    }
  }

  const shown = (selector) => [...app.querySelectorAll(selector)].filter(isShown);
  const [tabBar] = shown('[role=tablist]');
  for (const control of shown(
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < 48)
      faults.add(`${quote(control)} is only ${width} by ${height}`);
    if (control.tagName === 'INPUT' && control.scrollWidth > control.clientWidth + 1) {
      faults.add(`${quote(control)} cuts off its text`);
    }
    const reach = (ancestors(control.parentElement).find(scrolls) ?? control).getBoundingClientRect();
    const floor =
      tabBar && !tabBar.contains(control) ? tabBar.getBoundingClientRect().top : window.innerHeight;
    if (reach.bottom > floor + 1 || reach.height < 47) faults.add(`${quote(control)} is out of reach`);
  }

  const scrollsSideways = (element) => element.scrollWidth > element.clientWidth + 1;
  if ([document.documentElement, ...shown('div').filter(scrolls)].some(scrollsSideways))
    faults.add('The page is wider than the screen');
  return [...faults];
}
