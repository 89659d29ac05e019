import type { ReactTestInstance } from 'react-test-renderer';

export type Element = ReactTestInstance;
/** A string matches the whole accessible name. */
export type Name = string | RegExp;

function isHidden({ props }: Element) {
  return (
    props['aria-hidden'] ||
    props.accessibilityElementsHidden ||
    props.importantForAccessibility === 'no-hide-descendants'
  );
}

const isHost = (element: Element) => typeof element.type === 'string';

/** The nearest host descendants and text nodes that are not hidden from a screen reader. */
function getVisibleChildren(element: Element): (Element | string)[] {
  return element.children.flatMap((child) => {
    if (typeof child === 'string') return child;
    if (!isHost(child)) return getVisibleChildren(child);
    return isHidden(child) ? [] : child;
  });
}

/** Unlike Testing Library's queries, this does not walk covered screens, and it finds groups. */
export function getVisibleElements(root: Element, found: Element[] = []) {
  for (const child of getVisibleChildren(root)) {
    if (typeof child === 'string') continue;
    found.push(child);
    getVisibleElements(child, found);
  }
  return found;
}

/** The content of each outermost Text in `element`. */
export function getTexts(element: Element): string[] {
  const texts = getVisibleChildren(element).flatMap((child) =>
    typeof child === 'string' ? child : getTexts(child),
  );
  return element.type === 'Text' ? [texts.join('').replace(/\s/g, ' ')] : texts;
}

export function getRole({ type, props }: Element): string | undefined {
  if (type === 'TextInput') return 'textbox';
  const role = props.role ?? props.accessibilityRole;
  return role === 'image' ? 'img' : role;
}

export function getName(element: Element): string {
  const label = element.props['aria-label'] ?? element.props.accessibilityLabel;
  return label?.replace(/\s/g, ' ') ?? getTexts(element).join(' ');
}

export function matchesName(text: string, name: Name) {
  return typeof name === 'string' ? text === name : name.test(text);
}
