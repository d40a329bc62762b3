import {Keyboard} from 'react-native';
import {joiResolver} from '@hookform/resolvers/joi';
import {useForm} from 'react-hook-form';
import {mailForm} from '../../../../common/schemas/exports.js';
import {useExportMail} from '../../hooks/useExports';
import {showToast} from '../Toast/Toast';

export function useMailForm(spec, format) {
  const mailing = useExportMail(showToast);
  const {control, handleSubmit, formState} = useForm({
    resolver: joiResolver(mailForm),
    defaultValues: {recipients: '', note: ''},
  });
  return {
    mailing,
    control,
    hasUnsentText: formState.isDirty && (mailing.isIdle || mailing.isError),
    send: handleSubmit(form => {
      Keyboard.dismiss();
      mailing.mutate({format, spec, ...form});
    }),
  };
}
