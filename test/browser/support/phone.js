import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { inLanguage, t } from '../../../functions/shared/language.js';
import { PHONE } from '../../support/chromium.js';
import { urlOf } from '../../support/stack.js';
import { WEB_BUILD } from '../../support/webBuild.js';

/** One person's phone: a browser context of its own, driven by what they would see and tap. Names match exactly, or by RegExp. */
export class Phone {
  static async open(browser, person, options) {
    const context = await browser.newContext({ ...PHONE, baseURL: urlOf('app'), ...options });
    const phone = new Phone(await context.newPage(), (options?.locale ?? PHONE.locale).slice(0, 2));
    await phone.visit('/');
    if (person) await phone.signIn(person);
    return phone;
  }

  crashes = [];

  constructor(page, language = 'en') {
    this.page = page;
    this.language = language;
    page.on('pageerror', (error) => this.crashes.push(error.stack ?? error.message));
  }

  /** A catalogue's words, as this phone shows them. */
  words = (key, values) => inLanguage(this.language, () => t(key, values));
  role = (role, name) => this.page.getByRole(role, { name, exact: true });
  button = (name) => this.role('button', name);
  // Screens under the current one stay in the page.
  #onTop = (locator) =>
    locator
      .and(this.page.locator(':not([aria-hidden=true] [dir], [aria-hidden=true] :is(input, select, textarea))'))
      .filter({ visible: true });
  field = (label) => this.#onTop(this.page.getByLabel(label, { exact: true }));
  text = (words) => this.#onTop(this.page.getByText(words, { exact: true }));

  tap = (name) => this.button(name).click();
  tapTab = (name) =>
    this.role('tab', name)
      .or(this.role('tab', new RegExp(`^${name}, .*\\d`)))
      .click();
  /** Answers the dialog that is open. */
  answer = (name) => this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  choose = (label, option) => this.field(label).selectOption({ label: option });
  sees = (words) => this.text(words).first().waitFor();
  seesNo = (words) => expect(this.text(words)).toHaveCount(0);
  /** Starts the app anew at a deep link's path. */
  visit = (link) => this.page.goto(link);
  /** Goes there as the browser's own buttons would, which spares a start. */
  follow = (link) =>
    this.page.evaluate((url) => {
      history.replaceState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
      return new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
    }, link);

  async fill(fields) {
    for (const [label, text] of Object.entries(fields)) await this.field(label).fill(text);
  }

  async enterCredentials({ signInEmail, password }) {
    await this.field(/^(Email|E-posta)$/).fill(signInEmail);
    await this.field(/^(Password|Şifre)$/).fill(password);
    await this.tap(/^(Sign in|Giriş yap)$/);
  }

  async signIn(person) {
    await this.enterCredentials(person);
    await this.role('tab', /^(Work|İşler)(,|$)/).waitFor();
  }

  /** Cuts the network. The app itself still starts, as an installed one would. */
  async goOffline() {
    const context = this.page.context();
    await context.grantPermissions(['local-network-access']);
    await context.route(`${urlOf('app')}/**`, (route) => {
      const file = path.join(WEB_BUILD, decodeURIComponent(new URL(route.request().url()).pathname));
      return route.fulfill({
        path: path.extname(file) && existsSync(file) ? file : path.join(WEB_BUILD, 'index.html'),
      });
    });
    await context.setOffline(true);
  }

  goOnline = () => this.page.context().setOffline(false);
}
