import type { Catalog } from '@/catalog/catalog';
import type { CatalogChange } from '@/catalog/changes';
import type { EntityIndex } from '@/platform/automation';
import { listEntities } from './entities';

/** Joins the many transactions of an import into one publication. */
export const PUBLISH_DELAY_MS = 2000;

function affectsEntities({ recordIds, itemAspects }: CatalogChange): boolean {
  return (
    recordIds.library.length > 0 ||
    itemAspects.has('existence') ||
    itemAspects.has('name')
  );
}

/** Keeps the names that Siri offers current. Returns the function that stops it. */
export function startEntityPublisher(
  catalog: Catalog,
  entityIndex: EntityIndex,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function schedulePublication(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      // With a stale index, an intent passes the spoken name and the action layer looks it up.
      listEntities(catalog)
        .then(entities => entityIndex.publishEntities(entities))
        .catch(error => console.warn('publishEntities failed', error));
    }, PUBLISH_DELAY_MS);
  }

  const unsubscribe = catalog.subscribe(change => {
    if (affectsEntities(change)) {
      schedulePublication();
    }
  });
  schedulePublication();

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
