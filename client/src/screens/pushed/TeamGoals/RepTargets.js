import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner, Card, FormField, Row, Stack, Text} from '../../../components';
import {Initials} from '../../../components/Team/Initials';
import {PastSales} from '../../../components/Team/PastSales';
import {GOAL_STRINGS} from '../../../constants/strings/team';
import {SIZE} from '../../../constants/theme';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import {conflictText} from '../../../utils/goalForms';

const FIELDS = [
  {name: 'netSalesTarget', label: GOAL_STRINGS.goalField, inputMode: 'decimal'},
  {
    name: 'placementsTarget',
    label: GOAL_STRINGS.placementsField,
    inputMode: 'numeric',
  },
];

// One rep's part of the team's form.
export const RepTargets = memo(({rep, index, control, hasConflict}) => {
  const format = useFormat();
  const {isWide, isCramped} = useLayout();
  const Parts = isWide ? Row : Stack;
  return (
    <Card>
      <Parts gap={isWide ? 'lg' : 'sm'}>
        <Row gap="md" style={isWide && styles.person}>
          <Initials rep={rep} />
          <Stack grow>
            <Text variant="strong" heading={2}>
              {rep.name}
            </Text>
          </Stack>
        </Row>
        <View style={isWide && styles.past}>
          <PastSales rep={rep} />
        </View>
        <Stack
          gap="sm"
          style={[!isCramped && styles.fields, isWide && styles.wideFields]}>
          {FIELDS.map(({name, label, inputMode}) => (
            <View key={name} style={!isCramped && styles[name]}>
              <FormField
                control={control}
                name={`goals.${index}.${name}`}
                label={label}
                aria-label={GOAL_STRINGS.fieldOf(label, rep.name)}
                inputMode={inputMode}
                boxStyle={styles.box}
              />
            </View>
          ))}
        </Stack>
      </Parts>
      {hasConflict && (
        <Banner tone="warning" message={conflictText(format, rep.goal)} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  person: {flex: 2},
  past: {flex: 3.6},
  fields: {flexDirection: 'row'},
  wideFields: {flex: 2.8},
  netSalesTarget: {flex: 1.7},
  placementsTarget: {flex: 1},
  box: {minHeight: SIZE.touch},
});
