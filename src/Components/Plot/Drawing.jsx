import { StyleSheet } from 'react-native';
import { Path, Rect, Svg, Text, TSpan } from 'react-native-svg';

const TAGS = { path: Path, rect: Rect, text: Text, tspan: TSpan };

function draw({ tag, attributes, children }, index) {
  const Tag = TAGS[tag];
  return (
    <Tag key={index} {...attributes}>
      {Array.isArray(children) ? children.map(draw) : children}
    </Tag>
  );
}

/** Shows the part of drawScene's elements that lies in `box`. */
export default function Drawing({ elements, box: { left = 0, top = 0, width, height } }) {
  return (
    <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`} style={styles.drawing}>
      {elements.map(draw)}
    </Svg>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
