import {EXPORT_STRINGS} from '../../constants/strings/exports';
import {STRINGS} from '../../constants/strings/shared';
import {useOffline} from '../../hooks/useOffline';
import {Banner} from '../Banner/Banner';

// The server would refuse these again.
const FINAL_KINDS = ['refused', 'forbidden'];

// What stands between a mutation and its end, if anything does.
export function ExportStatus({mutation, pendingMessage, onRetry}) {
  const {isOffline} = useOffline();
  const {isPending, error} = mutation;
  if (isPending) {
    return <Banner icon="timer-sand" message={pendingMessage} />;
  }
  if (isOffline) {
    return (
      <Banner tone="warning" icon="wifi-off" message={EXPORT_STRINGS.offline} />
    );
  }
  const retry = {title: STRINGS.retry, onPress: onRetry};
  return (
    error && (
      <Banner
        tone="negative"
        message={error.message}
        action={!FINAL_KINDS.includes(error.kind) && retry}
      />
    )
  );
}
