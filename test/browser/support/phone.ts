import { accountRoutes } from '@afterglow/contract/accounts';
import type { Browser, Page } from '@playwright/test';
import type { PermissionName } from '#shared/device';
import type { TestUser } from '../../support';

const NAMESPACE = 'phone-1';
const STORAGE_PREFIX = `afterglow-dev:${NAMESPACE}`;
const LOCALES = { en: 'en-US', fr: 'fr-FR' };
const VIEWPORTS = {
  small: { width: 320, height: 568 },
  medium: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

type PermissionStatus = 'granted' | 'denied';

export interface PhoneOptions {
  /** Starts signed in as this user. Without it, the app opens on Welcome. */
  user?: TestUser;
  size?: keyof typeof VIEWPORTS;
  language?: keyof typeof LOCALES;
  timeZone?: string;
  permissions?: Partial<Record<PermissionName, PermissionStatus>>;
  /** A shared link that launches the app: a path such as `/p/<id>`, or a full URL. */
  link?: string;
}

export class Phone {
  /** Uncaught exceptions, unhandled rejections and errors caught by an error boundary. */
  readonly errors: string[] = [];

  constructor(
    readonly page: Page,
    private readonly serverUrl: string,
  ) {
    page.on('pageerror', error => this.errors.push(error.stack ?? error.message));
    page.on('console', message => {
      const isLoggedException = message.type() === 'error' && /^\w*Error: /.test(message.text());
      if (isLoggedException) this.errors.push(message.text());
    });
  }

  /** A cold start. Storage, permissions and the offline switch persist. */
  async launchApp(link?: string): Promise<void> {
    const searchParams = new URLSearchParams({ phone: NAMESPACE, insets: '' });
    if (link) searchParams.set('link', new URL(link, this.serverUrl).href);
    await this.page.goto(`${this.serverUrl}/?${searchParams}`);
    await this.page.locator('#root [role]').first().waitFor({ state: 'attached' });
  }

  async killApp(): Promise<void> {
    await this.page.goto('about:blank');
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.evaluate(value => window.phoneControls.setOffline(value), isOffline);
  }

  async setPermission(name: PermissionName, status: PermissionStatus): Promise<void> {
    await this.writeLocalStorage(createPermissionEntry([name, status]));
  }

  async setStorageItem(key: string, value: string): Promise<void> {
    await this.writeLocalStorage({ name: `${STORAGE_PREFIX}:storage:${key}`, value });
  }

  /** Delivers a shared link to the running app. */
  async openLink(link: string): Promise<void> {
    const message = { type: 'afterglow:open-link', url: new URL(link, this.serverUrl).href };
    await this.page.evaluate(data => window.postMessage(data), message);
  }

  private async writeLocalStorage(entry: { name: string; value: string }): Promise<void> {
    await this.page.evaluate(({ name, value }) => localStorage.setItem(name, value), entry);
  }
}

function createPermissionEntry([name, status]: [string, string]) {
  return { name: `${STORAGE_PREFIX}:permission:${name}`, value: status };
}

async function createSessionEntries(user: TestUser) {
  const userRecord = await user.call(accountRoutes.getMe);
  return [
    { name: `${STORAGE_PREFIX}:keychain:session:token`, value: user.token },
    { name: `${STORAGE_PREFIX}:storage:session:user`, value: JSON.stringify(userRecord) },
  ];
}

/** Opens the app in a new browser context, which the caller closes. */
export async function createPhone(
  browser: Browser,
  serverUrl: string,
  options: PhoneOptions = {},
): Promise<Phone> {
  const { user, size = 'medium', language = 'en', timeZone = 'UTC', permissions = {} } = options;
  const localStorage = [
    ...(user ? await createSessionEntries(user) : []),
    ...Object.entries(permissions).map(createPermissionEntry),
  ];
  const context = await browser.newContext({
    viewport: VIEWPORTS[size],
    locale: LOCALES[language],
    timezoneId: timeZone,
    permissions: ['clipboard-read', 'clipboard-write', 'camera', 'microphone'],
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
  });
  const phone = new Phone(await context.newPage(), serverUrl);
  await phone.launchApp(options.link).catch(error => {
    throw new Error(`The app did not start.\n${phone.errors.join('\n')}`, { cause: error });
  });
  return phone;
}
