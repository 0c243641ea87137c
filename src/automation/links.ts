import { InvalidRequestError, parseAction, type Action } from './actions';

const ACTION_TYPES = new Map<string, Action['type']>([
  ['search', 'search'],
  ['open', 'openItem'],
  ['convert', 'convertItem'],
  ['log-print', 'logPrint'],
  ['create-library', 'createLibrary'],
  ['import', 'importDirectory'],
]);

const LINK_PATTERN = /^meshfolio:\/*([^/?#]*)\/?(?:\?([^#]*))?(?:#.*)?$/i;

function decodeComponent(text: string): string {
  try {
    return decodeURIComponent(text.replaceAll('+', ' '));
  } catch {
    throw new InvalidRequestError('The link is damaged or incomplete.');
  }
}

/** React Native's URLSearchParams cuts a value at its first "=". Empty values are left out. */
function parseQuery(query: string): Record<string, string> {
  const entries = query.split('&').map(pair => {
    const [name, ...valueParts] = pair.split('=');
    return [decodeComponent(name), decodeComponent(valueParts.join('='))];
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}

/** Returns null for `meshfolio://`, which only opens the app. Throws InvalidRequestError. */
export function parseLink(url: string): Action | null {
  const [, actionName, query = ''] = LINK_PATTERN.exec(url) ?? [];
  if (actionName === '') {
    return null;
  }
  const type = ACTION_TYPES.get(actionName?.toLowerCase());
  return parseAction({ ...parseQuery(query), type });
}
