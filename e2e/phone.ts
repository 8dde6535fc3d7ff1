import type { Page } from '@playwright/test';
import type {} from '../dev/panel/types';

/** Works the preview panel's controls by their labels. */
export class Phone {
  constructor(private readonly page: Page) {}

  async launch(): Promise<void> {
    await this.page.goto('/?bare');
    await this.page.waitForFunction(() => window.phone, null, { timeout: 0 });
  }

  async press(label: string): Promise<void> {
    const { restarts } = await this.page.evaluate(
      name => window.phone!.press(name),
      label,
    );
    if (restarts) await this.launch();
  }

  turnOn(label: string): Promise<void> {
    return this.page.evaluate(name => window.phone!.turn(name, true), label);
  }

  turnOff(label: string): Promise<void> {
    return this.page.evaluate(name => window.phone!.turn(name, false), label);
  }

  restart(): Promise<void> {
    return this.press('Restart');
  }

  now(): Promise<number> {
    return this.page.evaluate(() => window.phone!.now());
  }

  moveClockForward(ms: number): Promise<void> {
    return this.page.evaluate(lead => window.phone!.moveClockForward(lead), ms);
  }
}
