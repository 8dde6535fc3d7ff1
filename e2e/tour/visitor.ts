import { expect, type Locator, type Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import { createI18n } from '../../src/i18n';
import { languageOf } from '../../src/i18n/languages';
import type { Folder } from '../folder';
import type { Phone } from '../phone';
import { field, noteRow } from '../steps';

type Role = Parameters<Page['getByRole']>[0];
/** A key of the wording, with its values if it has placeholders. */
type Words = ParseKeys | [ParseKeys, Record<string, unknown>];

/** Uses the app in any language, by naming controls with the keys of their wording. */
export class Visitor {
  private readonly wording = createI18n();

  constructor(
    readonly page: Page,
    readonly phone: Phone,
    readonly folder: Folder,
  ) {}

  async learn(locale: string, catalogue: object): Promise<void> {
    this.wording.addResourceBundle(
      languageOf(locale),
      'translation',
      catalogue,
    );
    await this.wording.changeLanguage(locale);
  }

  /** Of two controls with one name, it takes the one on top. */
  async tap(words: Words, role: Role = 'button'): Promise<void> {
    await this.control(role, words, true).click();
  }

  /** Taps a row, whose name goes on with its second line. */
  async tapRow(words: Words, role: Role = 'button'): Promise<void> {
    await this.control(role, words, false).click();
  }

  async choose(words: Words): Promise<void> {
    await this.tap('common.moreOptions');
    await this.tap(words, 'menuitem');
  }

  async type(words: Words, text: string): Promise<void> {
    await field(this.page, this.say(words)).last().fill(text);
  }

  async open(title: string): Promise<void> {
    await noteRow(this.page, title).click();
  }

  async pickFile(words: Words, name: string, buffer: Buffer): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(words);
    const mimeType = 'application/octet-stream';
    await (await chooser).setFiles({ name, mimeType, buffer });
  }

  /** Escape plays Android's Back, which has to close whatever is open. */
  async dismiss(): Promise<void> {
    const dialog = this.page.getByRole('dialog');
    await expect(dialog).toBeVisible();
    await this.page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
  }

  async sees(words: Words): Promise<void> {
    await expect(noteRow(this.page, this.say(words)).last()).toBeVisible();
  }

  async seesNo(words: Words): Promise<void> {
    await expect(noteRow(this.page, this.say(words))).toHaveCount(0);
  }

  private control(role: Role, words: Words, exact: boolean): Locator {
    const name = this.say(words);
    const named = this.page.getByRole(role, { name, exact });
    const has = this.page.getByText(name, { exact: true });
    return (exact ? named : named.filter({ has })).last();
  }

  private say(words: Words): string {
    const [key, values] = typeof words === 'string' ? [words, {}] : words;
    return this.wording.t(key, values);
  }
}
