import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, ChipRow, Text } from '@/Components/Kit';
import { RichText } from '@/Components/Math';
import { Plot, PlotPanel, ZoomablePlot } from '@/Components/Plot';
import { clamp } from '@/presentation/plot/polylines';
import { size, space } from '@/theme/tokens';
import { usePane, useRevealOnOpening } from './ResultScroll';

const INSET = space.sm + 2 + size.border;
// Heights of the picture together with the buttons above it.
const LEAST_HEIGHT = { upright: 250, sideways: 160 };
const GOOD_HEIGHT = 320;
const TABS_HEIGHT = 64;

/** Under the summary if it opens there and fits well, else under the tabs, else within the whole screen. */
function useFit({ heat }) {
  const { width, room, roomNow } = usePane();
  const [covered] = useState(room - roomNow);
  const whole = room - INSET - space.md;
  const sideways = width > 2 * whole;
  const natural = heat ? (width * heat.rows.length) / heat.rows[0].length + space.xl : 1.35 * width;
  const fitsWell = (height) => height >= Math.min(natural, GOOD_HEIGHT);
  const available = [whole - covered, whole - TABS_HEIGHT].find(fitsWell) ?? whole;
  return { sideways, height: clamp(natural, LEAST_HEIGHT[sideways ? 'sideways' : 'upright'], available) };
}

export default function GraphPane({ worksheet: { plots, steps }, choice, onChoose, step }) {
  const { t } = useTranslation();
  const plot = plots[choice];
  const shownStep = plot.followsStep && steps.count > 0 ? step : null;
  const scene = useMemo(() => plot.sceneAt(shownStep), [plot, shownStep]);
  const { sideways, height } = useFit(scene);
  useRevealOnOpening(height + INSET);

  const options = plots.map(({ title }, value) => ({ value, label: title }));
  const heading =
    plots.length > 1 ? (
      <ChipRow
        ground="card"
        label={t('result.tabs.graph')}
        options={options}
        value={choice}
        onChange={onChoose}
      />
    ) : (
      <Text variant="heading" style={styles.words}>
        {plot.title}
      </Text>
    );

  return (
    <Card style={styles.card}>
      <View style={{ height }}>
        {scene.heat ? (
          <PlotPanel heading={heading} sideways={sideways}>
            <Plot scene={scene} label={plot.title} height="100%" />
          </PlotPanel>
        ) : (
          <ZoomablePlot
            key={plot.id}
            scene={scene}
            label={plot.title}
            heading={heading}
            sideways={sideways}
          />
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
  words: { paddingHorizontal: space.xs },
});
