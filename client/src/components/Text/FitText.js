import {View} from 'react-native';
import {TYPE} from '../../constants/theme';
import {useLayout, useMeasuredWidth} from '../../hooks/useLayout';
import {ems} from '../../utils/textWidth';
import {Text} from './Text';

const LEAST_SHARE = 0.65;

// A figure on one line, shrunk to fit. Where it would become too small,
// `short` stands in for it.
export function FitText({
  children,
  short,
  variant,
  size = TYPE[variant].fontSize,
  ...props
}) {
  const [width, onLayout] = useMeasuredWidth();
  const {fontScale} = useLayout();
  const sizeFor = text =>
    width ? Math.min(size, Math.floor(width / fontScale / ems(text))) : size;
  const leastSize = Math.max(TYPE.caption.fontSize, size * LEAST_SHARE);
  const text = short && sizeFor(children) < leastSize ? short : children;
  return (
    <View onLayout={onLayout}>
      <Text
        variant={variant}
        numberOfLines={1}
        style={{fontSize: sizeFor(text), lineHeight: Math.round(size * 1.3)}}
        {...props}>
        {text}
      </Text>
    </View>
  );
}
