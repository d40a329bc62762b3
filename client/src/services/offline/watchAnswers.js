import {assignedRepCodes} from '../../../../common/roles.js';

const ME = ['me'];

const isMe = query => query.queryKey[0] === ME[0];

const scopeOf = ({user}) =>
  JSON.stringify([user.id, user.role, [...assignedRepCodes(user)].sort()]);

// Keeps each answer on the device, for as long as its user may still see it.
export function watchAnswers(queryClient, deviceCache) {
  let scope = null;

  function noteScope(me) {
    const hasChanged = scope !== null && scope !== scopeOf(me);
    scope = scopeOf(me);
    if (hasChanged) {
      deviceCache.wipe();
      deviceCache.writeLastActive(Date.now());
      queryClient.resetQueries({predicate: query => !isMe(query)});
    }
  }

  // GET /me is what tells of a changed scope.
  const checkScope = filters =>
    queryClient.refetchQueries(
      {queryKey: ME, ...filters},
      {cancelRefetch: false},
    );

  return queryClient.getQueryCache().subscribe(({type, query, action}) => {
    const {data} = query.state;
    if (isMe(query) && type === 'removed') {
      scope = null;
    } else if (isMe(query) && data) {
      noteScope(data);
    }
    if (action?.type === 'success') {
      deviceCache.keep(query);
      if (!isMe(query)) {
        checkScope({stale: true});
      }
    } else if (action?.error?.kind === 'forbidden' && !isMe(query)) {
      deviceCache.drop(query);
      checkScope();
    }
  });
}
