import {PRESETS} from '../../../../../common/periods.js';
import {reportTitle} from '../../../../../common/reportTitle.js';
import {IconButton, ListRow, Row} from '../../../components';
import {SAVED_STRINGS} from '../../../constants/strings/exports';
import {useFormat} from '../../../hooks/useFormat';

function summaryOf({metric, groupings, periodSpec, filters}, format) {
  const filterCount = Object.values(filters).filter(
    keys => keys.length > 0,
  ).length;
  return [
    reportTitle(metric, groupings),
    PRESETS[periodSpec.preset]?.label ?? format.period(periodSpec),
    filterCount > 0 && SAVED_STRINGS.filterCount(filterCount),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function SavedViewRow({view, divider, onOpen, onRename, onDelete}) {
  return (
    <ListRow
      icon="bookmark"
      accent="indigo"
      title={view.name}
      subtitle={summaryOf(view, useFormat())}
      divider={divider}
      onPress={onOpen}
      action={
        <Row gap="xs">
          <IconButton
            icon="pencil-outline"
            color="muted"
            label={SAVED_STRINGS.rename(view.name)}
            onPress={onRename}
          />
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={SAVED_STRINGS.delete(view.name)}
            onPress={onDelete}
          />
        </Row>
      }
    />
  );
}
