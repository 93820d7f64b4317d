import type { Page } from '@playwright/test';

import { SERVER_FAILURE } from './serverFailure';

type UrlPattern = Parameters<Page['route']>[0];

/** Leaves the requests to `url` unanswered, so that their screen keeps loading. */
export async function stallRequests(page: Page, url: UrlPattern): Promise<void> {
  await page.route(url, () => undefined);
}

/** Answers the requests to `url` with a server error. */
export async function failRequests(page: Page, url: UrlPattern): Promise<void> {
  await page.route(url, (route) => route.fulfill(SERVER_FAILURE));
}
