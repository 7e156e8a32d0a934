import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, ChipRow, Text } from '@/Components/Kit';
import { RichText } from '@/Components/Math';
import { Plot, ZoomablePlot } from '@/Components/Plot';
import { clamp } from '@/presentation/plot/polylines';
import { size, space } from '@/theme/tokens';
import { usePane, useRevealOnOpening } from './ResultScroll';

const INSET = space.sm + 2 + size.border;
// Heights of the picture together with the buttons above it.
const LEAST_HEIGHT = 250;
const GOOD_HEIGHT = 320;

/** Under the summary if it opens there and fits well, else within the whole screen. */
function useHeight({ heat }) {
  const { width, room, roomNow } = usePane();
  const [covered] = useState(room - roomNow);
  const whole = room - INSET - space.md;
  const natural = heat ? (width * heat.rows.length) / heat.rows[0].length + size.target : 1.35 * width;
  return clamp(
    natural,
    LEAST_HEIGHT,
    whole - covered >= Math.min(natural, GOOD_HEIGHT) ? whole - covered : whole,
  );
}

export default function GraphPane({ worksheet: { plots, steps }, choice, onChoose, step }) {
  const { t } = useTranslation();
  const plot = plots[choice];
  const shownStep = plot.followsStep && steps.count > 0 ? step : null;
  const scene = useMemo(() => plot.sceneAt(shownStep), [plot, shownStep]);
  const height = useHeight(scene);
  useRevealOnOpening(height + INSET);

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
      {shownStep !== null && (
        <RichText variant="strong" style={styles.words}>
          {steps.titleAt(shownStep)}
        </RichText>
      )}
      <RichText variant="caption" color="softInk" style={styles.words}>
        {plot.caption}
      </RichText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: INSET - size.border },
  picture: { gap: space.sm },
  words: { paddingHorizontal: space.xs },
});
