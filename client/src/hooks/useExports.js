import {useEffect, useRef, useState} from 'react';
import {useMutation} from '@tanstack/react-query';
import {EXPORT_STRINGS} from '../constants/strings/exports';
import {createExportMailer, runExport} from '../services/exportJobs';
import {fetchExport} from '../services/files/files';

function useIsMounted() {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return isMounted;
}

// Takes {format, deliver}: builds the file, and hands it to `deliver` unless
// the user has left meanwhile.
export function useExportFile(spec) {
  const isMounted = useIsMounted();
  return useMutation({
    async mutationFn({format, deliver}) {
      const job = await runExport({format, spec});
      const file = isMounted.current && (await fetchExport(job));
      if (isMounted.current) {
        await deliver(file).catch(() => {
          throw new Error(EXPORT_STRINGS.notOpened);
        });
      }
    },
  });
}

// Takes an export request. The outcome goes to `onLate(message, tone)` when the
// user has left before it came.
export function useExportMail(onLate) {
  const isMounted = useIsMounted();
  const [mail] = useState(createExportMailer);
  return useMutation({
    mutationFn: mail,
    onSuccess: (_, {recipients}) =>
      isMounted.current || onLate(EXPORT_STRINGS.sent(recipients), 'positive'),
    // Signing out ends the polling, not the mail, so there is nothing to tell.
    onError: ({kind, message}) =>
      isMounted.current ||
      kind === 'unauthorized' ||
      onLate(message, 'negative'),
  });
}
