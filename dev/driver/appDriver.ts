import type { Locator, Page } from 'playwright-core';
import type {} from '../preview/previewDevice';
import type { PickAnswer } from '../preview/virtualPicker';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 640 },
  narrowTablet: { width: 820, height: 1180 },
  tablet: { width: 1280, height: 860 },
};

export const ACTION_TIMEOUT_MS = 45_000;

/** Drives one preview device: the app as a user sees it, and the system around it. */
export class AppDriver {
  /** Uncaught exceptions, console errors and console warnings, in order. */
  readonly problems: { level: string; text: string }[] = [];

  constructor(readonly page: Page) {
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', error =>
      this.problems.push({
        level: 'exception',
        text: error.stack ?? error.message,
      }),
    );
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        this.problems.push({ level: message.type(), text: message.text() });
      }
    });
  }

  async openUrl(url: string): Promise<void> {
    await this.page.goto(url);
    await this.page.waitForFunction(() => window.device !== undefined, null, {
      timeout: 4 * ACTION_TIMEOUT_MS,
    });
    await this.page.addStyleTag({
      content: '#device-panel > button { display: none }',
    });
  }

  /** Closes the app and opens it again, with its stored data. */
  async restartApp(): Promise<void> {
    await this.page.evaluate(() => window.device.saveState());
    await this.openUrl(this.page.url());
  }

  /** Resolves when no present file waits in the analysis queue. */
  async waitForAnalysis(): Promise<void> {
    const countQueuedFiles = () =>
      this.page.evaluate(async () => {
        const sql =
          'select count(*) from item_files where isQueued and not isMissing';
        const [[fileCount]] = await window.device.services.sqlDriver.executeSql(
          sql,
          [],
          'read',
        );
        return fileCount;
      });
    while (await countQueuedFiles()) {
      await this.page.waitForTimeout(250);
    }
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(name: string | RegExp): Locator {
    return this.page
      .getByLabel(name, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  /** Sets the answer of the next system picker: the picked paths, or how the user declines. */
  async answerPicker(answer: PickAnswer): Promise<void> {
    await this.page.evaluate(
      value => window.device.services.documentPicker.queuedAnswers.push(value),
      answer,
    );
  }

  async writeFiles(
    contentsByPath: Record<string, Uint8Array | string>,
  ): Promise<void> {
    const encodedFiles = Object.entries(contentsByPath).map(
      ([path, content]) => [path, Buffer.from(content).toString('base64')],
    );
    await this.page.evaluate(async files => {
      for (const [path, base64] of files) {
        const response = await fetch(`data:;base64,${base64}`);
        window.device.fileSystem.writeFile(path, await response.blob());
      }
    }, encodedFiles);
  }

  async readFile(path: string): Promise<Buffer> {
    const bytes = await this.page.evaluate(
      async filePath =>
        new Uint8Array(
          await window.device.fileSystem
            .getFile(filePath)
            .content.arrayBuffer(),
        ),
      path,
    );
    return Buffer.from(bytes);
  }

  listPaths(path: string): Promise<string[]> {
    return this.page.evaluate(
      value => window.device.fileSystem.listPaths(value),
      path,
    );
  }

  movePath(sourcePath: string, destinationPath: string): Promise<void> {
    return this.page.evaluate(
      ([source, destination]) =>
        window.device.fileSystem.movePath(source, destination),
      [sourcePath, destinationPath],
    );
  }

  deletePath(path: string): Promise<void> {
    return this.page.evaluate(
      value => window.device.fileSystem.deletePath(value),
      path,
    );
  }

  async advanceClock(durationMs: number): Promise<void> {
    await this.page.evaluate(
      value => (window.device.services.clock.offsetMs += value),
      durationMs,
    );
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.page.context().setOffline(isOffline);
  }

  async setAppState(state: 'active' | 'background'): Promise<void> {
    await this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      state === 'active' ? 'visible' : 'hidden',
    );
  }

  async returnToForeground(): Promise<void> {
    await this.setAppState('background');
    await this.setAppState('active');
  }
}
