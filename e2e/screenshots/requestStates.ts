import type { Page } from '@playwright/test';

type UrlPattern = Parameters<Page['route']>[0];

const SERVER_FAILURE = {
  status: 500,
  json: { code: 'internal', message: 'Something went wrong on our side.' },
};

/** Leaves the requests to `url` unanswered, so that their screen keeps loading. */
export async function stallRequests(page: Page, url: UrlPattern): Promise<void> {
  await page.route(url, () => undefined);
}

/** Answers the requests to `url` with a server error. */
export async function failRequests(page: Page, url: UrlPattern): Promise<void> {
  await page.route(url, (route) => route.fulfill(SERVER_FAILURE));
}
