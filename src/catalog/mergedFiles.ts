import { and, eq, or, sql } from 'drizzle-orm';
import { isInList } from './bulkSql';
import type { Transaction } from './catalog';
import { getItemFiles, QUEUED_STATE, updateItemFiles } from './itemFiles';
import { itemFiles, itemIndex, itemMerges } from './schema';

/**
 * Gives each kept item that is missing the file of a duplicate merged into it. When two devices
 * imported the same file, only the merged record is linked on one of them.
 */
export async function adoptMergedFiles(tx: Transaction): Promise<void> {
  if (!tx.change.itemAspects.has('existence')) {
    return;
  }
  // The files of tombstones are not checked, so an earlier merge must not replace an item's own link.
  const isAdoptable = or(
    isInList(itemMerges.mergedItemId, tx.change.recordIds.item),
    sql`(select own.grantId from ${itemFiles} own where own.itemId = ${itemIndex.id}) is null`,
  );
  const merges = await tx.db
    .select({
      mergedItemId: itemMerges.mergedItemId,
      keptItemId: itemMerges.keptItemId,
    })
    .from(itemMerges)
    .crossJoin(itemIndex)
    .crossJoin(itemFiles)
    .where(
      and(
        eq(itemIndex.id, itemMerges.keptItemId),
        eq(itemIndex.isMissing, true),
        eq(itemFiles.itemId, itemMerges.mergedItemId),
        eq(itemFiles.isMissing, false),
        isAdoptable,
      ),
    );
  const keptIdByMergedId = new Map(
    merges.map(merge => [merge.mergedItemId, merge.keptItemId]),
  );
  const mergedFiles = await getItemFiles(tx.db, [...keptIdByMergedId.keys()]);
  await updateItemFiles(
    tx,
    mergedFiles.map(file => ({
      itemId: keptIdByMergedId.get(file.itemId)!,
      grantId: file.grantId,
      relativePath: file.reference?.relativePath ?? null,
      locationKey: file.locationKey,
      displayPath: file.displayPath,
      observedSize: file.observedSize,
      observedModifiedAtMs: file.observedModifiedAtMs,
      isMissing: false,
      ...QUEUED_STATE,
    })),
  );
}
