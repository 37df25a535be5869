import { test as base, expect } from '@playwright/test';

import { AppPage } from './AppPage';

export const WINDOW_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

export const SCREEN_PATHS = {
  questions: '/',
  canvases: '/canvases',
  videos: '/videos',
  settings: '/settings',
  construction: '/question/q26',
  solution: '/solution/q1',
  player: '/video/angle60',
};

/** Chromium reports these for a file or a vibration that the test itself has refused. */
const BROWSER_MESSAGE_PATTERN = /Failed to load resource|navigator\.vibrate/;

/**
 * Every test runs offline, with requests for anything but the app's own files blocked, and fails
 * if the app makes one, throws, or logs an error or a warning.
 */
export const test = base.extend<{ app: AppPage }>({
  app: async ({ page, context, baseURL }, provide) => {
    const problems: string[] = [];
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Request for ${route.request().url()}`);
        return route.abort();
      },
    );
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !BROWSER_MESSAGE_PATTERN.test(message.text())) problems.push(message.text());
    });

    await provide(new AppPage(page, await context.newCDPSession(page)));

    expect(problems).toEqual([]);
  },
});

export { expect };
