// react-native-web presses on Space only for buttons, and leaves Enter on a link to an `href`.
const SELECTORS_BY_KEY: Record<string, string> = {
  ' ': '[role=checkbox], [role=radio], [role=switch], [role=tab]',
  Enter: '[role=link]:not([href])',
};

function handleKeyDown(event: KeyboardEvent): void {
  const selector = SELECTORS_BY_KEY[event.key];
  const {target} = event;
  if (selector && target instanceof HTMLElement && target.matches(selector)) {
    event.preventDefault();
    if (!event.repeat) {
      target.click();
    }
  }
}

/** Makes each control respond to the key that activates its native HTML counterpart. */
export function enableKeyboardActivation(): void {
  document.addEventListener('keydown', handleKeyDown, {capture: true});
}
