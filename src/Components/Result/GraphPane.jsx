import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, ChipRow, Text } from '@/Components/Kit';
import { RichText } from '@/Components/Math';
import { Plot, ZoomablePlot } from '@/Components/Plot';
import { size, space } from '@/theme/tokens';
import { usePane, useRevealOnOpening } from './ResultScroll';

const INSET = space.sm + 2 + size.border;
// Heights of the picture together with the buttons above it.
const LEAST_HEIGHT = 250;
const GOOD_HEIGHT = 320;

/** Under the summary if it opens there and fits well, else as tall as the screen or a little taller than wide. */
function useHeight() {
  const { width, room, roomNow } = usePane();
  const [covered] = useState(room - roomNow);
  const whole = room - INSET - space.md;
  return Math.max(
    LEAST_HEIGHT,
    Math.min(whole - covered >= GOOD_HEIGHT ? whole - covered : whole, width + 120),
  );
}

export default function GraphPane({ plots, choice, onChoose, step }) {
  const { t } = useTranslation();
  const height = useHeight();
  useRevealOnOpening(height + INSET);

  const plot = plots[choice];
  const shownStep = plot.followsStep ? step : null;
  const scene = useMemo(() => plot.sceneAt(shownStep), [plot, shownStep]);
  const options = plots.map(({ title }, value) => ({ value, label: title }));
  const choices =
    plots.length > 1 ? (
      <ChipRow label={t('result.tabs.graph')} options={options} value={choice} onChange={onChoose} />
    ) : (
      <Text variant="heading" style={styles.words}>
        {plot.title}
      </Text>
    );

  return (
    <Card style={styles.card}>
      <View style={[styles.picture, { height }]}>
        {scene.heat ? (
          <>
            {choices}
            <Plot scene={scene} label={plot.title} height={height - size.target - space.sm} />
          </>
        ) : (
          <ZoomablePlot key={plot.id} scene={scene} label={plot.title}>
            {choices}
          </ZoomablePlot>
        )}
      </View>
      <RichText variant="caption" color="softInk" style={styles.words}>
        {plot.caption}
      </RichText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: INSET - size.border },
  picture: { gap: space.sm },
  words: { paddingHorizontal: space.xs },
});
