import { join } from 'node:path';
import type { CDPSession, Locator, Page } from '@playwright/test';
import type { Alarm } from '@tiltwatch/contracts';
import express from 'express';
import type { PermissionName, PermissionStatus } from '../../../apps/mobile/src/platform';
import type { PhoneState } from '../../../dev/preview/phoneState';
import { API_PATH_PREFIX } from '../../../dev/previewServer/apiProxy';
import { type PreviewServer, startPreviewServer } from '../../../dev/previewServer/previewServer';
import type { TestServer } from '../../support/testServer';
import { collectPageFaults } from './pageFaults';
import { Touchscreen } from './touchscreen';
import { DEFAULT_VIEWPORT, type ViewportName, VIEWPORTS } from './viewports';

const SCREENSHOT_LAYOUT_DELAY_MS = 400;

/** One simulated phone. It has its own preview server, so its network can be cut alone. */
export class Phone {
  readonly touch: Touchscreen;
  /** The server address for the sign-in form. Its path prefix catches any URL that drops it. */
  readonly serverUrl: string;
  readonly faults: string[];
  private viewportName = DEFAULT_VIEWPORT;

  constructor(
    readonly page: Page,
    private readonly cdp: CDPSession,
    readonly preview: PreviewServer,
    private readonly server: TestServer,
  ) {
    this.touch = new Touchscreen(page, cdp);
    this.serverUrl = preview.url + API_PATH_PREFIX;
    this.faults = collectPageFaults(page, preview.url);
  }

  getState(): Promise<PhoneState> {
    return this.page.evaluate(() => window.automation.getPhoneState());
  }

  async updateState(changes: Partial<PhoneState>): Promise<void> {
    await this.page.evaluate((value) => window.automation.updatePhoneState(value), changes);
  }

  async setPermission(name: PermissionName, status: PermissionStatus): Promise<void> {
    await this.page.evaluate((args) => window.automation.setPermission(args.name, args.status), {
      name,
      status,
    });
  }

  /** Cold-starts the app. Its storage is kept. */
  async launchApp(): Promise<void> {
    await this.page.goto(`${this.preview.url}/app.html`);
  }

  /** Stores a new session for `username`, so `user.api` is unaffected, and waits for the tabs. */
  async launchSignedIn({ username }: { username: string }): Promise<void> {
    const { userId, vmsToken, expiresAt, permissions } = await this.server.openSession(username);
    await this.page.evaluate(
      ({ token, ...session }) => {
        window.automation.updatePhoneState({ token });
        localStorage.setItem('tiltwatch.serverUrl', session.serverUrl);
        localStorage.setItem('tiltwatch.session', JSON.stringify(session));
      },
      { token: vmsToken, userId, username, expiresAt, permissions, serverUrl: this.serverUrl },
    );
    await this.launchApp();
    await this.page.getByRole('tablist').waitFor();
  }

  async openTab(name: 'Devices' | 'Alarms' | 'Media' | 'Account'): Promise<void> {
    await this.page.getByRole('tab', { name }).tap();
  }

  async closeApp(): Promise<void> {
    await this.page.goto(`${this.preview.url}/home.html`);
  }

  async sendAppToBackground(): Promise<void> {
    await this.updateState({ foreground: 'home' });
  }

  /** Returns from the home screen or the phone's Settings. */
  async bringAppToForeground(): Promise<void> {
    await this.updateState({ foreground: 'app' });
  }

  /** Cuts the API and tells NetInfo. `preview.setApiReachable` cuts it without telling. */
  async setAirplaneMode(airplaneMode: boolean): Promise<void> {
    this.preview.setApiReachable(!airplaneMode);
    await this.updateState({ airplaneMode });
  }

  /** Makes `png` the picture that the QR scanner sees. */
  async showToCamera(png: Buffer): Promise<void> {
    const cameraImageUrl = `data:image/png;base64,${png.toString('base64')}`;
    await this.updateState({ cameraImageUrl });
  }

  /** Needs `pushChannel: 'scripted'` before launch. False means `alarm.type` is not registered. */
  emitScriptedAlarm(alarm: Alarm): Promise<boolean> {
    return this.page.evaluate((value) => window.automation.emitScriptedAlarm(value), alarm);
  }

  /** Newest first. They are visible only on the home screen, so assert their count or text. */
  getNotifications(): Locator {
    return this.page.getByLabel('Notification tray').locator('button');
  }

  async tapNotification(text: string | RegExp): Promise<void> {
    const tray = this.page.getByLabel('Notification tray').locator('details');
    await tray.evaluate((element) => element.setAttribute('open', ''));
    await this.getNotifications().filter({ hasText: text }).tap();
  }

  async setViewport(name: ViewportName): Promise<void> {
    const { size, safeAreaInsets, fontScale } = VIEWPORTS[name];
    this.viewportName = name;
    await this.page.setViewportSize(size);
    await this.cdp.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await this.updateState({ fontScale });
  }

  /** Writes `NAME.VIEWPORT.png` for each viewport, for a person to review. */
  async saveScreenshots(
    outputDirectory: string,
    name: string,
    viewportNames = Object.keys(VIEWPORTS) as ViewportName[],
  ): Promise<void> {
    const originalViewportName = this.viewportName;
    for (const viewportName of viewportNames) {
      await this.setViewport(viewportName);
      await this.page.waitForTimeout(SCREENSHOT_LAYOUT_DELAY_MS);
      await this.page.screenshot({ path: join(outputDirectory, `${name}.${viewportName}.png`) });
    }
    await this.setViewport(originalViewportName);
  }
}

/** Returns a phone on its home screen, with the app installed but never launched. */
export async function startPhone(page: Page, server: TestServer): Promise<Phone> {
  const preview = await startPreviewServer(server.url);
  preview.app.use(express.static(process.env.PREVIEW_BUILD_DIRECTORY!));
  const phone = new Phone(page, await page.context().newCDPSession(page), preview, server);
  await phone.closeApp();
  await phone.setViewport(DEFAULT_VIEWPORT);
  return phone;
}
