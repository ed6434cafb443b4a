/** Runs in the page. Enlarges all text as a phone's text size setting does, which a browser has no equivalent of. */
export function emulateFontScale(fontScale: number) {
  function scaleNewText() {
    const elements = [
      ...document.querySelectorAll<HTMLElement>(':is(.is_Text, input, textarea):not([data-scaled])'),
    ];
    const measurements = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of measurements) {
      element.dataset.scaled = '';
      element.style.setProperty('font-size', `${fontSize * fontScale}px`);
      if (lineHeight) element.style.setProperty('line-height', `${lineHeight * fontScale}px`);
    }
  }

  new MutationObserver(scaleNewText).observe(document, { childList: true, subtree: true });
}
