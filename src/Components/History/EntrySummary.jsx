import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Icon, StatusPill, Text } from '@/Components/Kit';
import { RichText } from '@/Components/Math';
import { useWording } from '@/hooks/useWording';
import { summaryOf } from '@/presentation/recordSummary';
import { space } from '@/theme/tokens';
import BriefAnswer from './BriefAnswer';

export default function EntrySummary({ entry }) {
  const wording = useWording();
  const lines = Math.ceil(useWindowDimensions().fontScale);
  const { name, problem, answer, status } = summaryOf(entry, wording);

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
        <BriefAnswer parts={answer} numberOfLines={lines + 2} style={styles.shrinking} />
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
