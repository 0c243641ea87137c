import type { z } from 'zod';
import { describeValidationError, type Rejection } from './api';
import type { SyncRecord } from './records';

type Version = { updatedAt: string; analysisRevision?: number };

export function getAnalysisRevision(record: Version): number {
  return record.analysisRevision ?? 0;
}

/** Orders two versions of one record: by updatedAt, then by analysisRevision. */
export function compareVersions(left: Version, right: Version): number {
  return (
    Date.parse(left.updatedAt) - Date.parse(right.updatedAt) ||
    getAnalysisRevision(left) - getAnalysisRevision(right)
  );
}

function getStringField(candidate: unknown, name: string): string | null {
  const value: unknown = Object(candidate)[name];
  return typeof value === 'string' ? value : null;
}

/** Validates each pushed record alone, and keeps the greatest version of a repeated one. */
export function parseRecordBatch(
  recordSchema: z.ZodType<SyncRecord>,
  candidates: unknown[],
): {
  records: SyncRecord[];
  rejected: Rejection[];
} {
  const recordsByKey = new Map<string, SyncRecord>();
  const rejected: Rejection[] = [];
  for (const candidate of candidates) {
    const result = recordSchema.safeParse(candidate);
    if (!result.success) {
      rejected.push({
        type: getStringField(candidate, 'type'),
        id: getStringField(candidate, 'id'),
        reason: describeValidationError(result.error),
      });
      continue;
    }
    const record = result.data;
    const key = record.type + record.id.toLowerCase();
    const previous = recordsByKey.get(key);
    if (!previous || compareVersions(record, previous) > 0) {
      recordsByKey.set(key, record);
    }
  }
  return { records: [...recordsByKey.values()], rejected };
}
