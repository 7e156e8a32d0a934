import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Card, StatusPill, Text } from '@/Components/Kit';
import { CellText, RichText } from '@/Components/Math';
import { radius, size, space } from '@/theme/tokens';
import { fonts } from '@/theme/typography';
import AnswerItems from './AnswerItems';
import AnswerLines from './AnswerLines';

function Reason({ reason: { text, hint }, tone }) {
  return (
    <View style={styles.reason}>
      <RichText variant="title" color={tone === 'bad' ? 'red' : 'ink'}>
        {text}
      </RichText>
      {hint && <RichText>{hint}</RichText>}
    </View>
  );
}

function Stats({ stats }) {
  return (
    <View style={styles.stats}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={styles.stat}>
          <RichText variant="overline" color="softInk">
            {label}
          </RichText>
          <CellText variant="strong" cell={value} />
        </View>
      ))}
    </View>
  );
}

function Check({ check: { tone, text } }) {
  const { t } = useTranslation();
  const words = (
    <>
      <Text style={styles.bold}>{t('result.check')} </Text>
      <RichText>{text}</RichText>
    </>
  );
  return <Banner tone={tone} text={words} style={styles.check} />;
}

/** A worksheet's answer, or the reason why it has none. An `action` stands by the heading, `children` under the stats. */
export default function SummaryCard({
  worksheet: { status, answer, reason, stats, check },
  action,
  children,
}) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <View style={styles.heading}>
          <RichText role="heading" aria-level={2} variant="overline" color="softInk" style={styles.shrinks}>
            {answer?.heading ?? t('result.noAnswer')}
          </RichText>
          {action}
        </View>
        <StatusPill tone={status.tone} label={status.label} />
      </View>
      {answer?.lines.length > 0 && <AnswerLines lines={answer.lines} />}
      {answer?.items.length > 0 && <AnswerItems items={answer.items} />}
      {reason && <Reason reason={reason} tone={status.tone} />}
      {stats.length > 0 && <Stats stats={stats} />}
      {children}
      {check && <Check check={check} />}
    </Card>
  );
}

const INSET = space.lg - size.border;

const styles = StyleSheet.create({
  card: { gap: space.xs + 2 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  heading: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' },
  shrinks: { flexShrink: 1 },
  reason: { gap: space.xs, paddingVertical: space.xs },
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.sm,
  },
  stat: { maxWidth: '100%' },
  bold: { fontFamily: fonts.bold },
  check: {
    margin: -INSET,
    marginTop: space.xs,
    paddingVertical: space.sm + 2,
    borderRadius: radius.lg - size.border,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
});
