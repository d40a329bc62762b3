import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {MAX_UPLOAD_BYTES, UPLOAD_TOO_LARGE} from '../../../common/limits.js';
import {ENDPOINTS, api} from '../services/api';

const UPLOAD_TIMEOUT_MS = 30 * 60 * 1000;
const IMPORTS_KEY = ['imports'];

// Nightly imports arrive without the administrator, so the list is never fresh.
export const usePastImports = () =>
  useQuery({
    queryKey: IMPORTS_KEY,
    queryFn: () => api.get(ENDPOINTS.imports),
    staleTime: 0,
  });

async function upload(file, options) {
  if (file.size > MAX_UPLOAD_BYTES) {
    throw new Error(UPLOAD_TOO_LARGE);
  }
  const form = new FormData();
  form.append('options', JSON.stringify(options));
  form.append('file', file);
  return api.post(ENDPOINTS.imports, form, {
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

// Both take {file, options}. Offline they fail at once, and never run later.
export const useImportPreview = () =>
  useMutation({
    mutationFn: ({file, options}) => upload(file, {...options, dryRun: true}),
    networkMode: 'always',
  });

export function useImport() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({file, options}) => upload(file, options),
    networkMode: 'always',
    // Any figure may have changed, even when the answer was lost.
    onSettled: () => {
      queryClient.invalidateQueries();
    },
  });
}
