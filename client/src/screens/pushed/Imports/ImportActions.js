import {Button, Row, Stack, Text} from '../../../components';
import {IMPORTS} from '../../../constants/strings/importer';
import {STRINGS} from '../../../constants/strings/shared';
import {useFormat} from '../../../hooks/useFormat';

// Always in view, so it also tells the outcome of a choice made far down the page.
export function ImportActions({preview, importing, onConfirm}) {
  const format = useFormat();
  const summary = preview.data;
  const hasFailed = preview.isError || importing.isError;
  const status = summary
    ? IMPORTS.ready(format.money(summary.netTotal))
    : IMPORTS.checking;
  return (
    <Stack gap="sm">
      <Text
        role="status"
        color={hasFailed ? 'negative' : 'muted'}
        align="center">
        {hasFailed ? IMPORTS.notReady : status}
      </Text>
      <Row gap="md">
        <Button
          title={STRINGS.cancel}
          variant="secondary"
          disabled={importing.isPending}
          onPress={preview.reset}
        />
        <Stack grow>
          <Button
            title={IMPORTS.confirm}
            disabled={!summary}
            loading={importing.isPending}
            onPress={onConfirm}
          />
        </Stack>
      </Row>
    </Stack>
  );
}
