import { validate as isUuid } from 'uuid';
import type { ConversionFormat } from '@contracts/analysis';
import type { PrintFormValues } from '@contracts/printForm';
import type { Catalog } from '@/catalog/catalog';
import { createLibrary } from '@/catalog/libraries';
import { createPrint } from '@/catalog/prints';
import { describeKnownError } from '@/importer/errorMessages';
import type { IncomingFile, IncomingRequest } from '@/platform/automation';
import type { Clock } from '@/platform/system';
import { toCalendarDate } from '@/utils/calendarDate';
import {
  InvalidRequestError,
  parseAction,
  type Action,
  type ActionOf,
} from './actions';
import { findItemId, findLibrary } from './entities';
import { parseLink } from './links';

/** What the app shows in answer to a request. */
export type Destination =
  | { kind: 'search'; searchText: string }
  | { kind: 'item'; itemId: string }
  | { kind: 'convertSheet'; itemId: string; format?: ConversionFormat }
  | { kind: 'printForm'; itemId: string; prefill: Partial<PrintFormValues> }
  | { kind: 'library'; libraryId: string }
  | { kind: 'libraryEditor'; initialName: string }
  | { kind: 'importSheet'; libraryId?: string }
  | { kind: 'quickPreview'; file: IncomingFile };

export type RequestResult = Destination & {
  /** A sentence for the user about what happened or what to do next. */
  notice?: string;
  /** Tells the user that a write failed; the destination offers to retry it. */
  failureMessage?: string;
};

export interface RequestContext {
  catalog: Catalog;
  clock: Clock;
  /** The icon of a library that an intent creates. */
  libraryIcon: string;
}

interface ActionContext extends RequestContext {
  /** True for an intent, which the user ran. Anyone can send a link, so it only prefills. */
  canWrite: boolean;
}

type ItemAction = ActionOf<'openItem' | 'convertItem' | 'logPrint'>;

/** Search does not remember the action, so these say where to continue. */
const SEARCH_NOTICES: Record<ItemAction['type'], string | undefined> = {
  openItem: undefined,
  convertItem: 'Open the model you mean, then choose Convert.',
  logPrint: 'No print was logged yet. Open the model, then tap Log print.',
};

async function logPrint(
  { printer, filament, quality, note }: ActionOf<'logPrint'>,
  itemId: string,
  { catalog, clock, canWrite }: ActionContext,
): Promise<RequestResult> {
  // An empty value would replace the form's own suggestion.
  const entries = Object.entries({ printer, filament, quality, note });
  const prefill = Object.fromEntries(entries.filter(([, value]) => value));
  const form: Destination = { kind: 'printForm', itemId, prefill };
  if (!canWrite || !printer || !filament || !quality) {
    return form;
  }
  const printedOn = toCalendarDate(clock.getNowMs());
  const values = { printer, filament, quality, note, printedOn };
  try {
    await createPrint(catalog, { itemId, ...values });
    return { kind: 'item', itemId, notice: 'Print logged' };
  } catch (error) {
    const advice = describeKnownError(error) ?? 'Tap Save to try again.';
    return { ...form, failureMessage: `The print wasn’t saved. ${advice}` };
  }
}

async function runItemAction(
  action: ItemAction,
  context: ActionContext,
): Promise<RequestResult> {
  const itemId = await findItemId(context.catalog, action.item);
  if (itemId === null) {
    if (isUuid(action.item)) {
      throw new InvalidRequestError('That model is not in your catalog.');
    }
    const notice = SEARCH_NOTICES[action.type];
    return { kind: 'search', searchText: action.item, notice };
  }
  switch (action.type) {
    case 'openItem':
      return { kind: 'item', itemId };
    case 'convertItem':
      return { kind: 'convertSheet', itemId, format: action.format };
    case 'logPrint':
      return logPrint(action, itemId, context);
  }
}

async function addLibrary(
  name: string,
  { catalog, canWrite, libraryIcon }: ActionContext,
): Promise<RequestResult> {
  if (!canWrite || name === '') {
    return { kind: 'libraryEditor', initialName: name };
  }
  const existingLibrary = await findLibrary(catalog, name);
  if (existingLibrary) {
    const notice = `You already have a library called “${existingLibrary.name}”.`;
    return { kind: 'library', libraryId: existingLibrary.id, notice };
  }
  const { id } = await createLibrary(catalog, { name, icon: libraryIcon });
  return { kind: 'library', libraryId: id, notice: 'Library created' };
}

async function prepareImport(
  idOrName: string,
  { catalog }: ActionContext,
): Promise<RequestResult> {
  const library = await findLibrary(catalog, idOrName);
  return library || idOrName === ''
    ? { kind: 'importSheet', libraryId: library?.id }
    : {
        kind: 'importSheet',
        notice: 'That library wasn’t found. Choose another one.',
      };
}

async function runAction(
  action: Action,
  context: ActionContext,
): Promise<RequestResult> {
  switch (action.type) {
    case 'search':
      return { kind: 'search', searchText: action.query };
    case 'createLibrary':
      return addLibrary(action.name, context);
    case 'importDirectory':
      return prepareImport(action.library, context);
    default:
      return runItemAction(action, context);
  }
}

/** Returns null when there is nothing to show. Rejects with InvalidRequestError for bad input. */
export async function runRequest(
  request: IncomingRequest,
  context: RequestContext,
): Promise<RequestResult | null> {
  switch (request.kind) {
    case 'file':
      return { kind: 'quickPreview', file: request.file };
    case 'intent':
      return runAction(parseAction(request.action), {
        ...context,
        canWrite: true,
      });
    case 'link': {
      const action = parseLink(request.url);
      return action && runAction(action, { ...context, canWrite: false });
    }
  }
}
