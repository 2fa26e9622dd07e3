/** Controls too small for a thumb, and text that is cut off or runs past the screen. */
export const layoutFaults = (page) =>
  page.evaluate(() => {
    const shown = (node) => node.checkVisibility() && !node.closest('[aria-hidden=true]');
    const nameOf = (node) => (node.ariaLabel ?? node.textContent).slice(0, 60);
    const scrollsSideways = (node) =>
      node &&
      (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));

    const controls =
      'button, input, textarea, a, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]';
    const small = [...document.querySelectorAll(controls)].filter(shown).filter((node) => {
      const { width, height } = node.getBoundingClientRect();
      return height < 43.5 || width < 43.5;
    });
    const clipped = [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
      .filter(shown)
      .filter((node) => {
        const { left, right, width } = node.getBoundingClientRect();
        return (
          width > 1 &&
          (node.scrollWidth > node.clientWidth + 1 ||
            ((left < 0 || right > innerWidth) && !scrollsSideways(node)))
        );
      });
    return [
      ...small.map((node) => `small: ${nameOf(node)}`),
      ...clipped.map((node) => `clipped: ${nameOf(node)}`),
    ];
  });
