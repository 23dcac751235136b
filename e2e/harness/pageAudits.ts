// Each function is passed to `page.evaluate`, so it can use nothing outside its own body. Each
// returns one description per violation on the focused screen.

/** Lists controls that lack a label, are nested in another control or are under `minSizePx`. */
export function listControlViolations(minSizePx: number): string[] {
  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider', 'link'];
  const selector = ['input', ...roles.map((role) => `[role="${role}"]`)].join();

  return Array.from(document.querySelectorAll<HTMLElement>(selector))
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap((control) => {
      const label = control.getAttribute('aria-label') ?? '';
      const { offsetWidth, offsetHeight } = control;
      const violations = [
        label.trim() === '' && 'has no label',
        /undefined|null|NaN/.test(label) && 'has a missing value in its label',
        control.parentElement?.closest(selector) && 'is nested in another control',
        Math.min(offsetWidth, offsetHeight) < minSizePx && `is ${offsetWidth} x ${offsetHeight}`,
      ];
      return violations
        .filter(Boolean)
        .map((violation) => `"${label || control.textContent}" ${violation}`);
    });
}

/**
 * Lists texts below the WCAG contrast `minRatio` against their ancestors' backgrounds.
 * `pageHexColor` replaces the screen's gradient. Disabled controls are exempt, as in WCAG.
 */
export function listContrastViolations(options: {
  minRatio: number;
  pageHexColor: string;
}): string[] {
  const pageRgb = options.pageHexColor.match(/\w\w/g)!.map((hexByte) => parseInt(hexByte, 16));

  function blendColor(cssColor: string, backdropRgb: number[], opacity: number): number[] {
    const [red, green, blue, alpha = 1] = cssColor.match(/[\d.]+/g)!.map(Number);
    return [red!, green!, blue!].map(
      (channel, index) => channel * alpha * opacity + backdropRgb[index]! * (1 - alpha * opacity),
    );
  }

  function calculateOpacity(element: Element | null): number {
    if (!element) return 1;
    return Number(getComputedStyle(element).opacity) * calculateOpacity(element.parentElement);
  }

  function calculateBackground(element: Element | null): number[] {
    if (!element) return pageRgb;
    const { backgroundColor, backgroundImage } = getComputedStyle(element);
    if (backgroundImage.includes('gradient')) return pageRgb;
    const backdropRgb = calculateBackground(element.parentElement);
    return blendColor(backgroundColor, backdropRgb, calculateOpacity(element));
  }

  function calculateLuminance(rgb: number[]): number {
    const [red, green, blue] = rgb
      .map((channel) => channel / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
  }

  return Array.from(document.querySelectorAll('[dir="auto"], [dir="auto"] span'))
    .filter((text) => text.checkVisibility() && /\w/.test(text.textContent))
    .filter((text) => !text.closest('[aria-hidden="true"], [aria-disabled="true"]'))
    .flatMap((text) => {
      const background = calculateBackground(text);
      const color = blendColor(getComputedStyle(text).color, background, calculateOpacity(text));
      const luminances = [color, background].map((rgb) => calculateLuminance(rgb) + 0.05);
      const ratio = Math.max(...luminances) / Math.min(...luminances);
      return ratio < options.minRatio ? [`"${text.textContent}" has ${ratio.toFixed(2)}`] : [];
    });
}

/** Lists texts that extend beyond their parent, and truncated texts that contain a digit. */
export function listClippedTexts(): string[] {
  const tolerancePx = 2;

  return Array.from(document.querySelectorAll('[dir="auto"]'))
    .filter((text) => text.checkVisibility() && /\w/.test(text.textContent))
    .filter((text) => !text.closest('[aria-hidden="true"]'))
    .flatMap((text) => {
      const box = text.getBoundingClientRect();
      const parentBox = text.parentElement!.getBoundingClientRect();
      const overflowPx = Math.max(box.right - parentBox.right, box.bottom - parentBox.bottom);
      // A hidden line adds its height to `scrollHeight`, and a tall font adds a few pixels.
      const halfLinePx = parseFloat(getComputedStyle(text).lineHeight) / 2;
      const isTruncated =
        text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight + halfLinePx;
      if (overflowPx > tolerancePx) return [`"${text.textContent}" overflows by ${overflowPx}`];
      return isTruncated && /\d/.test(text.textContent) ? [`"${text.textContent}" is cut`] : [];
    });
}
