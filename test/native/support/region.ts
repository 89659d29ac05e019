import { fireEvent } from '@testing-library/react-native';

import { getName, getRole, getTexts, getVisibleElements, matchesName } from './elements';
import type { Element, Name } from './elements';
import { dispatchEvent } from './scheduler';
import { WINDOW } from './system';

const VIEW_LAYOUT = { x: 0, y: 0, width: WINDOW.width, height: 200 };

/**
 * A part of the screen, as a screen reader sees it. An action resolves once the app is idle, so
 * the assertions after it need no waiting.
 */
export class Region {
  constructor(readonly getRoot: () => Element) {}

  getAll(role: string, name?: Name) {
    return getVisibleElements(this.getRoot()).filter(
      (element) => getRole(element) === role && (!name || matchesName(getName(element), name)),
    );
  }

  /** Throws unless exactly one element matches. */
  get(role: string, name?: Name) {
    const matches = this.getAll(role, name);
    if (matches.length === 1) return matches[0];
    throw new Error(
      `Expected one ${role} named ${name ?? 'anything'}, found ${matches.length}.\n` +
        `Names: ${this.getNames(role).join(' | ')}\nText: ${this.getText()}`,
    );
  }

  has(role: string, name?: Name) {
    return this.getAll(role, name).length > 0;
  }

  getNames(role: string, name?: Name) {
    return this.getAll(role, name).map(getName);
  }

  /** The content of each Text, or of those that match `name`. */
  getTexts(name?: Name) {
    return getTexts(this.getRoot()).filter((text) => !name || matchesName(text, name));
  }

  getText() {
    return this.getTexts().join(' ');
  }

  /** Every text and accessible name, one to a line. */
  getWording() {
    const names = getVisibleElements(this.getRoot()).filter(getRole).map(getName);
    return [...this.getTexts(), ...names].join('\n');
  }

  getValue(label: Name): string {
    return this.get('textbox', label).props.value;
  }

  /** The element is looked up again at each use. */
  within(role: string, name?: Name) {
    return new Region(() => this.get(role, name));
  }

  /** Presses the button with that name, or the given element. */
  async press(target: Name | Element) {
    const isName = typeof target === 'string' || target instanceof RegExp;
    const element = isName ? this.get('button', target) : target;
    expect(element).toBeEnabled();
    await dispatchEvent(() => fireEvent.press(element));
  }

  selectTab(name: Name) {
    return this.press(this.get('tab', name));
  }

  selectRadio(name: Name) {
    return this.press(this.get('radio', name));
  }

  toggleCheckbox(name: Name) {
    return this.press(this.get('checkbox', name));
  }

  toggleSwitch(name: Name) {
    return this.press(this.get('switch', name));
  }

  async selectOption(dropdownLabel: string, option: string) {
    await this.press(new RegExp(`^${dropdownLabel}:`));
    const dropdown = this.within('button', new RegExp(`^${dropdownLabel}:`));
    await dropdown.emitLayout();
    await dropdown.press(option);
  }

  /** Focuses the field and replaces its text. The field keeps the focus until `blurField`. */
  async typeText(label: Name, text: string) {
    const field = this.get('textbox', label);
    fireEvent(field, 'focus');
    await dispatchEvent(() => fireEvent.changeText(field, text));
  }

  /** Like `typeText`, with one change event for each character. */
  async typeCharacters(label: Name, text: string) {
    await this.typeText(label, text[0]);
    for (let length = 2; length <= text.length; length += 1) {
      const field = this.get('textbox', label);
      await dispatchEvent(() => fireEvent.changeText(field, text.slice(0, length)));
    }
  }

  blurField(label: Name) {
    const field = this.get('textbox', label);
    return dispatchEvent(() => fireEvent(field, 'blur'));
  }

  /** Gives every view a size. Scenes and charts then draw, and lists mount their next rows. */
  async emitLayout() {
    const elements = getVisibleElements(this.getRoot());
    await dispatchEvent(() => {
      for (const { type, props } of elements) {
        const isScrollView = type === 'RCTScrollView';
        const layout = isScrollView ? { ...VIEW_LAYOUT, height: WINDOW.height } : VIEW_LAYOUT;
        props.onLayout?.({ nativeEvent: { layout }, persist() {} });
        if (isScrollView) props.onContentSizeChange?.(WINDOW.width, WINDOW.height);
      }
    });
    // A list mounts rows in batches, 50 ms apart.
    await dispatchEvent(() => jest.advanceTimersByTime(50));
  }
}
