import { Fragment } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Icon, StatusPill, Text } from '@/Components/Kit';
import { CellText, RichText } from '@/Components/Math';
import { useWording } from '@/hooks/useWording';
import { summaryOf } from '@/presentation/recordSummary';
import { space } from '@/theme/tokens';

export default function EntrySummary({ entry }) {
  const wording = useWording();
  const lines = Math.ceil(useWindowDimensions().fontScale);
  const { name, problem, answer, status } = summaryOf(entry, wording);
  const comma = wording.decimalSep === ',' ? '; ' : ', ';

  return (
    <View style={styles.summary}>
      <Text variant="heading" numberOfLines={lines + 1}>
        {entry.title ?? name}
      </Text>
      <RichText variant="caption" color="softInk" numberOfLines={lines + 1}>
        {entry.title ? `${name} · ${problem}` : problem}
      </RichText>
      <View style={styles.outcome}>
        <StatusPill tone={status.tone} label={status.label} />
        <Text variant="strong" numberOfLines={lines + 1} style={styles.shrinking}>
          {answer.map((cell, index) => (
            <Fragment key={index}>
              {index > 0 && comma}
              <CellText cell={cell} />
            </Fragment>
          ))}
        </Text>
      </View>
      {entry.notes !== '' && (
        <View style={styles.notes}>
          <Icon name="note-text-outline" size={16} color="softInk" />
          <Text variant="caption" color="softInk" numberOfLines={1} style={styles.shrinking}>
            {entry.notes}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
    marginTop: space.xs,
  },
  notes: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.xs },
  shrinking: { flexShrink: 1 },
});
