import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {describeScope} from '../../../common/accountScope.js';
import {foldCode} from '../../../common/codes.js';
import {ENDPOINTS, api} from '../services/api';
import {useOptions} from './useOptions';

const ACCOUNTS_KEY = ['accounts'];

// Locks and sign-ins change without the administrator, so neither list is kept fresh.
export const useAccounts = () =>
  useQuery({
    queryKey: ACCOUNTS_KEY,
    queryFn: () => api.get(ENDPOINTS.adminUsers),
    staleTime: 0,
  });

export const useAuditLog = filters =>
  useInfiniteQuery({
    queryKey: ['audit', filters],
    queryFn: ({pageParam: cursor}) =>
      api.get(ENDPOINTS.audit, {...filters, cursor}),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => pages.flatMap(page => page.entries),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });

export function useAccountActions() {
  const queryClient = useQueryClient();
  async function shown(call) {
    const account = await call;
    // The administrator's own account, and the team's roster, may have changed.
    queryClient.invalidateQueries({queryKey: ['me']});
    queryClient.invalidateQueries({queryKey: ['team']});
    await queryClient.invalidateQueries({queryKey: ACCOUNTS_KEY});
    return account;
  }
  return {
    issue: fields => shown(api.post(ENDPOINTS.adminUsers, fields)),
    change: (id, changes) => shown(api.patch(ENDPOINTS.adminUser(id), changes)),
    unlock: id => shown(api.post(ENDPOINTS.unlockUser(id))),
    invite: id => shown(api.post(ENDPOINTS.inviteUser(id))),
  };
}

// Looks up the imported name of a rep's code, and puts a scope into words.
export function useRepNames() {
  const {data} = useOptions('rep');
  const names = new Map(
    data?.options.map(({key, label}) => [foldCode(key), label]),
  );
  const nameOf = code => names.get(foldCode(code)) ?? code;
  return {
    nameOf,
    isUnknown: code => Boolean(data && code) && !names.has(foldCode(code)),
    scopeOf: user => describeScope(user, nameOf),
  };
}
