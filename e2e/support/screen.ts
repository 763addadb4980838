import { expect, type Page } from '@playwright/test';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Finds things as a person does: by what they are and what they say. */
export class Screen {
  constructor(readonly page: Page) {}

  find(role: Role, name?: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  text(text: Name) {
    return this.page.getByText(text).filter({ visible: true });
  }

  tap(name: Name, role: Role = 'button') {
    return this.find(role, name).click();
  }

  choose(name: Name) {
    return this.tap(name, 'radio');
  }

  openTab(name: string) {
    return this.tap(name, 'tab');
  }

  /** Values by the labels of their fields. */
  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values))
      await this.find('textbox', label).fill(value);
  }

  sees(text: Name) {
    return expect(this.text(text).first()).toBeVisible();
  }
}
