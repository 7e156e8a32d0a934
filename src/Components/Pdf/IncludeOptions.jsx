import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Chip, Segmented, Text } from '@/Components/Kit';
import { STEP_CHOICES } from '@/presentation/document/choices';
import { space } from '@/theme/tokens';

const PAIR_WIDTH = 168;

/** Which parts go into the PDF. A part that the worksheet lacks is not offered. */
export default function IncludeOptions({ worksheet, include, onChange }) {
  const { t } = useTranslation();
  const pair = [styles.chips, { flexGrow: 1, flexBasis: PAIR_WIDTH * useWindowDimensions().fontScale }];
  const offered = [
    'inputs',
    worksheet.tables.length > 0 && 'table',
    worksheet.plots.length > 0 && 'graph',
    'notes',
  ];
  const chips = offered
    .filter(Boolean)
    .map((part) => (
      <Chip
        key={part}
        label={t(`pdf.include.${part}`)}
        icon={include[part] ? 'check' : 'plus'}
        selected={include[part]}
        onPress={() => onChange({ [part]: !include[part] })}
        style={styles.chip}
        faceStyle={styles.face}
      />
    ));

  return (
    <>
      <View role="group" aria-label={t('pdf.include.label')} style={styles.group}>
        <Text variant="label" color="softInk">
          {t('pdf.include.label')}
        </Text>
        {/* In pairs, so that a narrow screen gets two rows of two. */}
        <View style={styles.chips}>
          <View style={pair}>{chips.slice(0, 2)}</View>
          {chips.length > 2 && <View style={pair}>{chips.slice(2)}</View>}
        </View>
      </View>
      {worksheet.steps.count > 0 && (
        <Segmented
          label={t('pdf.sections.steps')}
          options={STEP_CHOICES.map((value) => ({ value, label: t(`pdf.steps.${value}`) }))}
          value={include.steps}
          onChange={(steps) => onChange({ steps })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  chips: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + 2 },
  chip: { flexGrow: 1 },
  face: { gap: 2, paddingHorizontal: space.xs },
});
