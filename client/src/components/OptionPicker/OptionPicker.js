import {useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {foldCode} from '../../../../common/codes.js';
import {GROUPINGS} from '../../../../common/groupings.js';
import {MAX_FILTER_KEYS} from '../../../../common/limits.js';
import {STRINGS} from '../../constants/strings/shared';
import {SPACE} from '../../constants/theme';
import {useDebounced} from '../../hooks/useDebounced';
import {useLayout} from '../../hooks/useLayout';
import {useOptions} from '../../hooks/useOptions';
import {Button} from '../Button/Button';
import {ChoiceRow} from '../ChoiceRow/ChoiceRow';
import {QueryState} from '../QueryState/QueryState';
import {SearchBox} from '../SearchBox/SearchBox';
import {Sheet} from '../Sheet/Sheet';
import {Text} from '../Text/Text';

const sameCode = (a, b) => foldCode(a) === foldCode(b);

// A sheet that picks codes of one dimension. `onChange` gets the keys on Done,
// or at the first tap when `single`. `withoutNone` leaves out "(No rep)".
export function OptionPicker({
  dimension,
  title = GROUPINGS[dimension].plural,
  value,
  single,
  withoutNone,
  onChange,
  onClose,
}) {
  const {isWide} = useLayout();
  const [keys, setKeys] = useState(value);
  const [search, setSearch] = useState('');
  const query = useOptions(dimension, useDebounced(search.trim()));
  const isFull = keys.length >= MAX_FILTER_KEYS;

  const options = useMemo(() => {
    const chosenBefore = new Set(value.map(foldCode));
    const rank = option => Number(!chosenBefore.has(foldCode(option.key)));
    return (query.data?.options ?? [])
      .filter(option => !withoutNone || option.key !== '')
      .sort((a, b) => rank(a) - rank(b));
  }, [query.data, value, withoutNone]);

  const finish = chosen => {
    onChange(chosen);
    onClose();
  };

  const renderOption = ({item}) => {
    const others = keys.filter(key => !sameCode(key, item.key));
    const isChosen = others.length < keys.length;
    return (
      <ChoiceRow
        title={item.label}
        detail={item.key !== item.label && item.key}
        role={single ? 'radio' : 'checkbox'}
        isChosen={isChosen}
        disabled={isFull && !isChosen}
        onPress={() =>
          single
            ? finish([item.key])
            : setKeys(isChosen ? others : [...keys, item.key])
        }
      />
    );
  };

  return (
    <Sheet
      list
      title={title}
      onClose={onClose}
      action={
        keys.length > 0 && (
          <Button
            title={STRINGS.clear}
            variant="plain"
            compact
            onPress={() => (single ? finish([]) : setKeys([]))}
          />
        )
      }
      footer={
        !single && (
          <>
            <Text variant="caption" color="muted" align="center" role="status">
              {(isFull ? STRINGS.mostChosen : STRINGS.chosen)(keys.length)}
            </Text>
            <Button title={STRINGS.done} onPress={() => finish(keys)} />
          </>
        )
      }>
      <View style={styles.inset}>
        <SearchBox
          label={STRINGS.searchIn(GROUPINGS[dimension].plural)}
          autoFocus={isWide}
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <FlatList
        data={options}
        keyExtractor={option => `option ${option.key}`}
        renderItem={renderOption}
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={
          <View style={styles.inset}>
            <QueryState
              query={query}
              isEmpty={() => options.length === 0}
              empty={{message: STRINGS.noMatch}}>
              {({truncated}) =>
                truncated && <Text color="muted">{STRINGS.moreOptions}</Text>
              }
            </QueryState>
          </View>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: {paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm},
});
