import 'dotenv/config';

import { chromium, type Browser, type Page } from '@playwright/test';
import which from 'which';

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') });
}

/** Loads `html` in `page` and prints it, as Android's WebView does for expo-print. */
export async function printHtml(page: Page, html: string): Promise<Buffer> {
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true });
}
