import type { Page } from '@playwright/test';

type Name = string | RegExp;

/** Uses the app as a person does, by the roles and names on the screen. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly codeFor: (email: string) => string | undefined,
  ) {}

  role = (role: Parameters<Page['getByRole']>[0], name: Name) =>
    this.page.getByRole(role, { name, exact: true });
  button = (name: Name) => this.role('button', name);
  heading = (name: Name) => this.role('heading', name);
  field = (name: Name) => this.role('textbox', name);
  /** Screens under the top one stay in the page, hidden from screen readers. */
  text = (text: Name) =>
    this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  tap = (name: Name) => this.button(name).click();
  tab = (name: string) => this.role('tab', name).click();
  day = (index: number) => this.role('radiogroup', 'Day').getByRole('radio').nth(index);
  storage = () => this.page.evaluate<string>('JSON.stringify(localStorage)');

  async pick(picker: string, option: string) {
    await this.tap(new RegExp(`^${picker}: `));
    await this.page
      .getByRole('group', { name: picker })
      .getByRole('button', { name: option, exact: true })
      .click();
  }

  async askForCode(email: string) {
    await this.field('Email').fill(email);
    await this.tap('Send code');
    await this.field('Code').waitFor();
  }

  enterCode = (email: string) => this.field('Code').fill(this.codeFor(email) ?? '');

  async signIn(email: string) {
    await this.askForCode(email);
    await this.enterCode(email);
  }

  async setUpProfile(name: string, level = 'Intermediate') {
    await this.field('Name').fill(name);
    await this.pick('Level', level);
    await this.tap('Continue');
  }

  /** From Home to Booking confirm, at the favourite centre three days ahead. */
  async openSlot(time = '18:00', pitch = 'Pitch A') {
    await this.tap(/^Your centre/);
    await this.day(3).click();
    await this.tap(new RegExp(`^${pitch}, ${time}, free`));
  }
}
