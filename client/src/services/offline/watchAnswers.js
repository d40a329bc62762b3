import {assignedRepCodes} from '../../../../common/roles.js';

const ME = ['me'];

const isMe = query => query.queryKey[0] === ME[0];

const ALL_BUT_ME = {predicate: query => !isMe(query)};

const scopeOf = ({user}) =>
  JSON.stringify([user.id, user.role, [...assignedRepCodes(user)].sort()]);

// Keeps each answer on the device, for as long as its user may still see it,
// and renews them all after an import.
export function watchAnswers(queryClient, deviceCache) {
  let known = null;

  function noteMe(me) {
    const before = known ?? me;
    known = me;
    if (scopeOf(before) !== scopeOf(me)) {
      deviceCache.wipe();
      deviceCache.writeLastActive(Date.now());
      queryClient.resetQueries(ALL_BUT_ME);
    } else if (before.sync?.lastRefreshAt !== me.sync?.lastRefreshAt) {
      queryClient.invalidateQueries(ALL_BUT_ME);
    }
  }

  // GET /me is what tells of a changed scope, and of an import.
  const checkMe = filters =>
    queryClient.refetchQueries(
      {queryKey: ME, ...filters},
      {cancelRefetch: false},
    );

  return queryClient.getQueryCache().subscribe(({type, query, action}) => {
    const {data} = query.state;
    if (isMe(query) && type === 'removed') {
      known = null;
    } else if (isMe(query) && data) {
      noteMe(data);
    }
    if (action?.type === 'success') {
      deviceCache.keep(query);
      if (!isMe(query)) {
        // Lines prove a figure that is already on screen, so they always ask.
        checkMe(query.queryKey[0] === 'lines' ? {} : {stale: true});
      }
    } else if (action?.error?.kind === 'forbidden' && !isMe(query)) {
      deviceCache.drop(query);
      checkMe();
    }
  });
}
