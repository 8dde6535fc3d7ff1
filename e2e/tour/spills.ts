/** Runs in the page. Lists the words and controls that pass a side of the window or of the box that holds them. */
export function findSpills(): string[] {
  const SLACK = 1.5;
  const spills = new Set<string>();
  const parts = document.querySelectorAll<HTMLElement>(
    '[dir=auto], [role], button',
  );

  for (const part of parts) {
    if (!part.checkVisibility({ opacityProperty: true })) continue;
    const box = part.getBoundingClientRect();
    const name = part.ariaLabel ?? part.textContent.slice(0, 40);
    const { overflowX } = getComputedStyle(part);
    const isText = part.dir === 'auto' && overflowX === 'visible';
    if (isText && part.scrollWidth > box.width + SLACK) spills.add(name);

    for (let outer = part.parentElement; outer; outer = outer.parentElement) {
      if (/auto|scroll/.test(getComputedStyle(outer).overflowX)) break;
      const { left, right, width } = outer.getBoundingClientRect();
      if (width > 0 && (box.left < left - SLACK || box.right > right + SLACK))
        spills.add(name);
    }
  }
  return [...spills];
}
