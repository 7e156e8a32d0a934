import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, ChipRow, Text } from '@/Components/Kit';
import { RichText } from '@/Components/Math';
import { Plot, PlotPanel, ZoomablePlot } from '@/Components/Plot';
import { useIsCompactLandscape } from '@/hooks/useIsCompactLandscape';
import { clamp } from '@/presentation/plot/polylines';
import { size, space } from '@/theme/tokens';
import { usePane, useScrollIntoViewOnMount } from './ResultScroll';

const INSET = space.sm + 2 + size.border;
// Heights of the plot including its toolbar.
const MIN_HEIGHT = { portrait: 250, landscape: 160 };
const MIN_HEIGHT_BELOW_SUMMARY = 320;

/** Fits the plot below the summary if enough of the pane is visible on mount, otherwise below the sticky header. */
function usePlotHeight({ heat }) {
  const { width, maxVisibleHeight, visibleHeight } = usePane();
  const [initialSummaryHeight] = useState(maxVisibleHeight - visibleHeight);
  const minHeight = useIsCompactLandscape() ? MIN_HEIGHT.landscape : MIN_HEIGHT.portrait;
  const preferredHeight = heat ? (width * heat.rows.length) / heat.rows[0].length + space.xl : 1.35 * width;
  const heightBelowHeader = maxVisibleHeight - INSET - space.sm;
  const heightBelowSummary = heightBelowHeader - initialSummaryHeight;
  const fitsBelowSummary = heightBelowSummary >= Math.min(preferredHeight, MIN_HEIGHT_BELOW_SUMMARY);
  return clamp(preferredHeight, minHeight, fitsBelowSummary ? heightBelowSummary : heightBelowHeader);
}

export default function GraphPane({ worksheet: { plots, steps }, plotIndex, onSelectPlot, stepIndex }) {
  const { t } = useTranslation();
  const plot = plots[plotIndex];
  const plottedStepIndex = plot.followsStep && steps.count > 0 ? stepIndex : null;
  const scene = useMemo(() => plot.sceneAt(plottedStepIndex), [plot, plottedStepIndex]);
  const height = usePlotHeight(scene);
  useScrollIntoViewOnMount(height + INSET);

  const options = plots.map(({ title }, value) => ({ value, label: title }));
  const heading =
    plots.length > 1 ? (
      <ChipRow
        ground="card"
        label={t('result.tabs.graph')}
        options={options}
        value={plotIndex}
        onChange={onSelectPlot}
      />
    ) : (
      <Text variant="heading" style={styles.text}>
        {plot.title}
      </Text>
    );

  return (
    <Card style={styles.card}>
      <View style={{ height }}>
        {scene.heat ? (
          <PlotPanel heading={heading}>
            <Plot scene={scene} label={plot.title} height="100%" />
          </PlotPanel>
        ) : (
          <ZoomablePlot key={plot.id} scene={scene} label={plot.title} heading={heading} />
        )}
      </View>
      {plottedStepIndex !== null && (
        <RichText variant="strong" style={styles.text}>
          {steps.titleAt(plottedStepIndex)}
        </RichText>
      )}
      <RichText variant="caption" color="softInk" style={styles.text}>
        {plot.caption}
      </RichText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: INSET - size.border },
  text: { paddingHorizontal: space.xs },
});
