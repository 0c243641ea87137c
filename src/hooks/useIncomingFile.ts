import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  inspectIncomingFile,
  type IncomingFileState,
} from '@/automation/incomingFiles';
import type { IncomingFile } from '@/platform/automation';
import { createQueryMeta } from './queryDependencies';
import { useAppRuntime } from './useAppRuntime';

export function useIncomingFile(
  file: IncomingFile,
): UseQueryResult<IncomingFileState> {
  const { catalog, services } = useAppRuntime();
  return useQuery({
    queryKey: ['incomingFile', file],
    queryFn: () => inspectIncomingFile(catalog, services.fileAccess, file),
    // The same bookmark can arrive again with other content.
    gcTime: 0,
    meta: createQueryMeta({ itemAspects: ['existence'] }),
  });
}
