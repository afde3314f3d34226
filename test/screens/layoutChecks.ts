// Both functions run in the page, so they use nothing from outside their own bodies.

/** React Native for Web ignores the system's font scale, so this applies one. A scale of 1 undoes it. */
export function scaleText(scale) {
  window.restoreText?.();
  const hasOwnText = element =>
    [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE && node.data.trim());
  const elements = [...document.querySelectorAll('body *')].filter(
    element =>
      (hasOwnText(element) || element.matches('input, textarea')) &&
      !element.closest('svg, [aria-hidden=true]'),
  );
  const originals = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      element,
      fontSize,
      lineHeight,
      inline: { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight },
    };
  });
  for (const { element, fontSize, lineHeight } of scale === 1 ? [] : originals) {
    Object.assign(element.style, {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
    });
  }
  window.restoreText =
    scale === 1
      ? null
      : () => originals.forEach(({ element, inline }) => Object.assign(element.style, inline));
}

/** Lists text that leaves its containers or breaks inside a word, and controls under 48 points. */
export function findLayoutFaults() {
  const TOLERANCE = 1.5;
  const faults = [];
  const isShown = element =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true], noscript');

  function findOverflow(element, textBox) {
    const lineBox = element.getBoundingClientRect();
    let isInScroller = false;
    for (let container = element; container !== document.body; container = container.parentElement) {
      const box = container.getBoundingClientRect();
      isInScroller ||= /auto|scroll/.test(getComputedStyle(container).overflowY);
      if (box.height === 0) continue;
      if (textBox.left < box.left - TOLERANCE || textBox.right > box.right + TOLERANCE)
        return 'overflows sideways';
      if (!isInScroller && (lineBox.top < box.top - TOLERANCE || lineBox.bottom > box.bottom + TOLERANCE))
        return 'overflows vertically';
    }
    return element.scrollHeight > element.clientHeight * 1.2 && !element.closest('svg') ? 'is cropped' : null;
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.data.trim() || !isShown(node.parentElement)) continue;
    const wordBoxes = [...node.data.matchAll(/[^\s/-]+/g)].map(({ 0: word, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const tops = [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top);
      if (Math.max(...tops) - Math.min(...tops) > 10) faults.push(`"${word}" breaks across lines`);
      return range.getBoundingClientRect();
    });
    const overflow = wordBoxes.map(box => findOverflow(node.parentElement, box)).find(Boolean);
    if (overflow) faults.push(`"${node.data}" ${overflow}`);
  }

  for (const control of document.querySelectorAll(
    '[role=button], [role=radio], [role=tab], [role=switch], input, textarea',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (isShown(control) && Math.min(width, height) < 47.5)
      faults.push(`"${control.ariaLabel ?? control.textContent}" is ${width}×${height}`);
  }
  return faults;
}
