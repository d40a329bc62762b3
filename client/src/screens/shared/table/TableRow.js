import {View} from 'react-native';
import {IconButton, Text, Touchable} from '../../../components';
import {EXPLORE} from '../../../constants/strings/reports';
import {useTableStyles} from './tableShape';

// `cells` are three {label, text, color, isMain, onPress}. `badge` is a fourth,
// with its own `content`. `shape` comes from useTableShape.
export function TableRow({
  shape,
  titles,
  cells,
  badge,
  isTotal,
  onPress,
  onExplore,
}) {
  const styles = useTableStyles();
  const {layout} = shape;
  const isStacked = layout === 'stacked';
  const name = titles.join(', ');
  const spoken = ({label, text}) => `${name}, ${label}: ${text}`;
  const amounts = cells.map(cell => (
    <Touchable
      key={cell.label}
      label={spoken(cell)}
      style={[styles.cell, styles[`${layout}Cell`], shape.cell]}
      onPress={cell.onPress}>
      {isStacked && <Text color="muted">{cell.label}</Text>}
      <Text
        digits
        variant={cell.isMain ? 'strong' : 'body'}
        color={cell.color}
        style={shape.text}>
        {cell.text}
      </Text>
    </Touchable>
  ));
  const badgeCell = badge && (
    <Touchable
      label={spoken(badge)}
      style={[styles.cell, isStacked && styles.stackedCell, shape.badge]}
      onPress={onPress}>
      {isStacked && <Text color="muted">{badge.label}</Text>}
      {badge.content}
    </Touchable>
  );
  return (
    <View style={isTotal && styles.tinted}>
      <View style={styles.line}>
        <Touchable label={name} style={styles.name} onPress={onPress}>
          <Text variant={layout === 'line' && !isTotal ? 'body' : 'strong'}>
            {titles[0]}
          </Text>
          {titles[1] ? (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {titles[1]}
            </Text>
          ) : null}
        </Touchable>
        {layout === 'line' && amounts}
        {!isStacked && badgeCell}
        <View style={styles.menu}>
          {onExplore && (
            <IconButton
              icon="dots-vertical"
              size={20}
              color="muted"
              label={EXPLORE.open(name)}
              onPress={() => onExplore(name)}
            />
          )}
        </View>
      </View>
      {layout !== 'line' && (
        <View style={layout === 'grid' && styles.cells}>{amounts}</View>
      )}
      {isStacked && badgeCell}
    </View>
  );
}
