import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../constants/theme';
import {useLayout} from '../../hooks/useLayout';

const LEAST_ROOM_BESIDE = 330;

// A HeroCard, then its Tiles: stacked beside it on a phone, in one row on a
// wide screen, and below it when the text is large.
export function Figures({children}) {
  const {isWide, textRoom} = useLayout();
  const [hero, ...tiles] = Children.toArray(children);
  const isBelow = textRoom < LEAST_ROOM_BESIDE;
  const tilesInRow = isWide || isBelow;
  return (
    <View style={[styles.spaced, !isBelow && styles.row]}>
      <View style={!isBelow && (isWide ? styles.wideHero : styles.hero)}>
        {hero}
      </View>
      <View
        style={[
          styles.spaced,
          tilesInRow && styles.row,
          !isBelow && (isWide ? styles.wideTiles : styles.tiles),
        ]}>
        {tiles.map(tile => (
          <View
            key={tile.key}
            style={tilesInRow ? styles.equal : styles.stacked}>
            {tile}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: {gap: SPACE.md},
  row: {flexDirection: 'row'},
  hero: {flex: 65},
  tiles: {flex: 35},
  wideHero: {flex: 42},
  wideTiles: {flex: 58},
  equal: {flex: 1},
  stacked: {flexGrow: 1},
});
