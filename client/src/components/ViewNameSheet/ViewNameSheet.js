import {reportTitle} from '../../../../common/reportTitle.js';
import {viewName} from '../../../../common/schemas/savedViews.js';
import {SAVED_STRINGS} from '../../constants/strings/exports';
import {useStoreView} from '../../hooks/useSavedViews';
import {useServerForm} from '../../hooks/useServerForm';
import {Banner} from '../Banner/Banner';
import {Button} from '../Button/Button';
import {FormField} from '../Field/FormField';
import {Sheet} from '../Sheet/Sheet';
import {showToast} from '../Toast/Toast';

// Names a new view, or renames a stored one.
export function ViewNameSheet({view, onClose}) {
  const storing = useStoreView();
  const {control, formState, isSubmitting, problem, submit} = useServerForm({
    schema: viewName,
    defaultValues: {
      name: view.name ?? reportTitle(view.metric, view.groupings),
    },
    async send({name}) {
      await storing.mutateAsync({...view, name});
      onClose();
      showToast(SAVED_STRINGS.saved(name));
    },
  });
  return (
    <Sheet
      title={view.id ? SAVED_STRINGS.renameView : SAVED_STRINGS.saveView}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          title={SAVED_STRINGS.save}
          loading={isSubmitting}
          onPress={submit}
        />
      }>
      <FormField
        control={control}
        name="name"
        label={SAVED_STRINGS.name}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {problem && <Banner tone="negative" message={problem} />}
    </Sheet>
  );
}
