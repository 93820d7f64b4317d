import { type ApiClient, unwrapResponse } from './client';

const JSON_INDENT = 2;

export async function fetchDataExportJson(api: ApiClient): Promise<string> {
  return JSON.stringify(await unwrapResponse(api.GET('/me/export')), null, JSON_INDENT);
}

export async function fetchWordbookCsv(api: ApiClient): Promise<string> {
  return (await unwrapResponse(api.GET('/me/export/wordbook'))).csv;
}
