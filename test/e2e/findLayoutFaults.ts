import { MIN_TOUCH_SIZE } from '@/utils/theme';

const CONTROL_SELECTOR = 'button, input, textarea, [role=tab], [role=switch], [role=radio]';

/** Lists the visible controls that have no accessible name, are too small or are wider than the screen. */
export async function findLayoutFaults(page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => {
        const { width, height } = element.getBoundingClientRect();
        return { name: element.getAttribute('aria-label') ?? element.innerText, width, height };
      }),
    );
  return controls.filter(
    ({ name, width, height }) =>
      name.trim() === '' ||
      Math.round(Math.min(width, height)) < MIN_TOUCH_SIZE ||
      width > page.viewportSize().width,
  );
}
