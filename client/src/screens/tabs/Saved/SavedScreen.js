import {useState} from 'react';
import {
  CachedBanner,
  Card,
  Page,
  QueryState,
  showToast,
  useConfirm,
} from '../../../components';
import {ViewNameSheet} from '../../../components/ViewNameSheet/ViewNameSheet';
import {ROUTES} from '../../../constants/routes';
import {SAVED_STRINGS} from '../../../constants/strings/exports';
import {useDeleteView, useSavedViews} from '../../../hooks/useSavedViews';
import {SavedViewRow} from './SavedViewRow';

export function SavedScreen({navigation}) {
  const query = useSavedViews();
  const deleting = useDeleteView();
  const {confirm, dialog} = useConfirm();
  const [renamed, setRenamed] = useState(null);

  const open = ({name, metric, groupings, periodSpec, filters}) =>
    navigation.navigate(ROUTES.report, {
      metric,
      groupings,
      periodSpec,
      filters,
      title: name,
    });
  const remove = async view => {
    if (await confirm(SAVED_STRINGS.confirmDelete(view.name))) {
      deleting.mutate(view, {
        onError: ({message}) => showToast(message, 'negative'),
      });
    }
  };
  const empty = {
    icon: 'bookmark-outline',
    message: SAVED_STRINGS.none,
    hint: SAVED_STRINGS.noneHint,
    action: {
      title: SAVED_STRINGS.toReports,
      onPress: () => navigation.navigate(ROUTES.reports),
    },
  };

  return (
    <Page title={SAVED_STRINGS.title} refreshable>
      <CachedBanner query={query} />
      <QueryState
        query={query}
        isEmpty={views => views.length === 0}
        empty={empty}>
        {views => (
          <Card flush>
            {views.map((view, index) => (
              <SavedViewRow
                key={view.id}
                view={view}
                divider={index > 0}
                onOpen={() => open(view)}
                onRename={() => setRenamed(view)}
                onDelete={() => remove(view)}
              />
            ))}
          </Card>
        )}
      </QueryState>
      {renamed && (
        <ViewNameSheet view={renamed} onClose={() => setRenamed(null)} />
      )}
      {dialog}
    </Page>
  );
}
