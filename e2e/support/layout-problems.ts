/** Runs in the page. Reports clipped text, words broken across lines, and touch targets under 44 points. */
export function findLayoutProblems(): string[] {
  const problems: string[] = [];
  const root = document.querySelector('[aria-modal="true"]') ?? document.getElementById('root');

  const textNodes = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = textNodes.nextNode(); node; node = textNodes.nextNode()) {
    if (!node.parentElement.checkVisibility() || node.parentElement.closest('[role="img"]'))
      continue;
    // Addresses have no spaces at which to wrap.
    for (const word of node.textContent.matchAll(/(?<![.@\p{L}])\p{L}+(?![.@\p{L}\d])/gu)) {
      const range = document.createRange();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const { left, right } = range.getBoundingClientRect();
      const container = node.parentElement.closest('div, h1, h2, h3').getBoundingClientRect();
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
      if (
        left < Math.max(0, container.left) - 1 ||
        right > Math.min(innerWidth, container.right) + 1
      )
        problems.push(`clipped: ${word[0]}`);
      if (lineTops.size > 1) problems.push(`broken word: ${word[0]}`);
    }
  }

  for (const control of root.querySelectorAll(
    'button, input, [role="radio"], [role="tab"], [role="switch"]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (control.checkVisibility() && Math.min(width, height) < 43.5) {
      problems.push(`small target: ${control.ariaLabel ?? control.textContent}`);
    }
  }
  return problems;
}
