import { Buffer } from 'node:buffer';
import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';
import { URLSearchParams } from 'node:url';

export const API_PREFIX = '/api/';
export const ACCOUNT_PREFIX = '/as/';

export interface ReceivedRequest {
  method: string;
  /** With the query string. Relative to the API base (`entry/1001/`), else to the origin (`as/token`). */
  path: string;
  /** Names are in lower case. */
  headers: IncomingHttpHeaders;
  /** Parsed JSON or form fields. The raw text if it is neither, and undefined if it is empty. */
  body: unknown;
}

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: string;
}

/** A string matches the whole path, with or without the query string. */
export type PathPattern = string | RegExp;

export function matchesPath(pattern: PathPattern, path: string): boolean {
  if (typeof pattern !== 'string') return path.search(pattern) !== -1;
  return path === pattern || path.startsWith(`${pattern}?`);
}

export function createJsonTextReply(status: number, json: string): Reply {
  return { status, headers: { 'Content-Type': 'application/json' }, body: json };
}

export function createJsonReply(status: number, body: unknown): Reply {
  return createJsonTextReply(status, JSON.stringify(body));
}

export function createHtmlReply(status: number, title: string, content: string): Reply {
  const body = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  body { font: 16px system-ui; max-width: 40rem; margin: 2rem auto; padding: 0 1rem }
  label { display: block; margin: 0.75rem 0 }
  input, select, button { font: inherit; min-height: 44px; margin: 2px }
</style>
<h1>${title}</h1>
${content}
</html>`;
  return { status, headers: { 'Content-Type': 'text/html; charset=utf-8' }, body };
}

export function createRedirectReply(status: number, location: string): Reply {
  return { status, headers: { Location: location }, body: '' };
}

export function addHeaders(reply: Reply, headers: Record<string, string>): Reply {
  return { ...reply, headers: { ...reply.headers, ...headers } };
}

export const NOT_FOUND_REPLY = createJsonReply(404, { detail: 'Not found.' });
export const METHOD_NOT_ALLOWED_REPLY = createJsonReply(405, { detail: 'Method not allowed.' });
export const MAINTENANCE_REPLY = createJsonReply(503, 'The game is being updated.');
export const WEB_PAGE_REPLY = createHtmlReply(200, 'Fantasy football', '<div id="root"></div>');

/** True for a browser navigation, as opposed to a call from code. */
export function isNavigation({ headers }: ReceivedRequest): boolean {
  return headers.accept?.includes('text/html') ?? false;
}

export function parseFormFields(text: string): Record<string, string> {
  return Object.fromEntries(new URLSearchParams(text));
}

function parseBody(text: string, contentType = ''): unknown {
  if (text === '') return undefined;
  if (contentType.startsWith('application/x-www-form-urlencoded')) return parseFormFields(text);
  if (!contentType.startsWith('application/json')) return text;
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

export async function readRequest(message: IncomingMessage): Promise<ReceivedRequest> {
  const { method = 'GET', url = '/', headers } = message;
  const chunks: Buffer[] = [];
  await new Promise((resolve, reject) => {
    message.on('data', (chunk: Buffer) => chunks.push(chunk));
    message.on('end', resolve).on('error', reject);
  });
  return {
    method,
    path: url.slice(url.startsWith(API_PREFIX) ? API_PREFIX.length : 1),
    headers: { ...headers },
    body: parseBody(Buffer.concat(chunks).toString(), headers['content-type']),
  };
}
