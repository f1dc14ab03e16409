import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { buildPreview, type ImportPreview } from '../../../domain/import/preview';
import type { ImportSettings } from '../../../domain/import/types';
import type { PickedSheet } from '../../services/transfer/pickSheet';
import { createProgressReporter } from '../../utils/longTask';

/** Reads the rows again whenever `settings` change. Until that ends, the previous preview is the placeholder. */
export function useImportPreview({ id, sheet }: PickedSheet, settings: ImportSettings): UseQueryResult<ImportPreview> {
  return useQuery({
    queryKey: ['importPreview', id, settings],
    queryFn: ({ signal }) => {
      const reportProgress = createProgressReporter(signal);
      return buildPreview(sheet, settings, () => reportProgress(0));
    },
    placeholderData: keepPreviousData,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
    retry: false,
    throwOnError: true,
  });
}
