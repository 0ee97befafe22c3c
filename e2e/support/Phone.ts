import { expect, type Locator, type Page } from '@playwright/test';
import { storedSession } from './stored-session';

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
  link = (name: Name) => this.role('link', name);
  heading = (name: Name) => this.role('heading', name);
  field = (name: Name) => this.role('textbox', name);
  /** Screens under the top one stay in the page, hidden from screen readers. */
  text = (text: Name) =>
    this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  tap = (name: Name) => this.button(name).click();
  tab = (name: string) => this.role('tab', name).click();
  day = (index: number) => this.role('radiogroup', 'Day').getByRole('radio').nth(index);
  storage = () => this.page.evaluate<string>('JSON.stringify(localStorage)');

  /** Two taps on one spot, with the second landing just after the first has brought up `result`. */
  async doubleTap(name: Name, result: Locator) {
    await this.button(name).tap({ trial: true });
    const { x, y, width, height } = (await this.button(name).boundingBox())!;
    const tapThere = () => this.page.touchscreen.tap(x + width / 2, y + height - 8);
    // However long the result takes on a busy machine, the pause between the taps is short to the app.
    await this.page.evaluate(
      `window.usualTimeout = setTimeout; setTimeout = (run, ms) => usualTimeout(run, ms > 100 ? ms + 3000 : ms)`,
    );
    await tapThere();
    await this.page.evaluate('setTimeout = usualTimeout');
    await result.waitFor();
    await tapThere();
  }

  async pick(picker: string, option: string) {
    await this.tap(new RegExp(`^${picker}: `));
    const menu = this.page.getByRole('group', { name: picker });
    const wanted = menu.getByRole('button').filter({ has: this.page.getByText(option, { exact: true }) });
    // A long menu draws its options as it is scrolled.
    await expect(async () => {
      if ((await wanted.count()) === 0) await menu.getByRole('button').last().scrollIntoViewIfNeeded();
      await expect(wanted).toBeAttached({ timeout: 200 });
    }).toPass({ intervals: [50], timeout: 15_000 });
    await wanted.click();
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

  /** Opens the app on a phone where this user has signed in before. */
  async openAs(user: Parameters<typeof storedSession>[0] & { displayName: string }, address = '/') {
    const stored = JSON.stringify(await storedSession(user));
    await this.page.addInitScript(
      `if (location.protocol === 'http:' && !localStorage.session) Object.assign(localStorage, ${stored})`,
    );
    await this.page.goto(address);
    if (address === '/') await expect(this.heading(`Hi, ${user.displayName}`)).toBeVisible();
  }

  async setUpProfile(name: string, level = 'Intermediate') {
    await this.field('Name').fill(name);
    await this.pick('Level', level);
    await this.tap('Continue');
  }

  /** From the photo's sheet. */
  async pickFile(buffer: Buffer, mimeType = 'image/jpeg') {
    const opened = this.page.waitForEvent('filechooser');
    await this.tap('Choose from library');
    await (await opened).setFiles({ name: 'photo', mimeType, buffer });
  }

  /** From a profile's form. */
  async addPhoto(buffer: Buffer) {
    await this.tap(/^(Add a|Change) photo$/);
    await this.pickFile(buffer);
    await this.heading('Your photo').waitFor({ state: 'detached' });
  }

  /** From Home to Booking confirm, at the favourite centre three days ahead. */
  async openSlot(time = '18:00', pitch = 'Pitch A') {
    await this.tap(/^Your centre/);
    await this.day(3).click();
    await this.tap(new RegExp(`^${pitch}, ${time}, free`));
  }

  /** From a tab to the staff's diary, three days ahead. */
  async openDiary() {
    await this.tab('Centre');
    await this.day(7 + 3).click();
  }

  async openCentreForm() {
    await this.tab('Centre');
    await this.tap('Manage centre');
    await this.tap(/^Hours and details/);
  }
}
