import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Banner, Card, StatusPill, Text } from '@/Components/Kit';
import { RichText } from '@/Components/Math';
import { useLayout } from '@/hooks/useLayout';
import { lengthOf } from '@/presentation/typeset/runs';
import { radius, size, space } from '@/theme/tokens';
import { fonts } from '@/theme/typography';
import AnswerItems from './AnswerItems';
import AnswerLines from './AnswerLines';
import Stats from './Stats';

// A heading wraps beside the status if it has this many points there, and else takes a row of its own.
const HEADING_ROOM = 112;
const CAPITAL_WIDTH = 9;

/** Beside an exact form, its decimal value keeps quiet. */
function Answer({ answer: { items, lines, isExact }, width }) {
  const numbers = items.length > 0 && (
    <AnswerItems key="numbers" items={items} width={width} isQuiet={isExact} />
  );
  const formulas = lines.length > 0 && <AnswerLines key="formulas" lines={lines} width={width} />;
  // A number without a label is what the heading names.
  return items[0]?.label ? [formulas, numbers] : [numbers, formulas];
}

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

function Check({ check: { tone, text } }) {
  const { t } = useTranslation();
  return (
    <Banner tone={tone} style={styles.check}>
      <Text variant="caption">
        <Text style={styles.bold}>{t('result.check')} </Text>
        <RichText>{text}</RichText>
      </Text>
    </Banner>
  );
}

/** A worksheet's answer, or the reason why it has none. An `action` stands by the heading, `children` under the stats. */
export default function SummaryCard({
  worksheet: { status, answer, reason, stats, check },
  action,
  children,
}) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [card, onLayout] = useLayout();
  const width = (card.width || window.width - 2 * space.gutter) - 2 * space.lg;
  const heading = answer?.heading ?? t('result.noAnswer');
  const headingRoom = Math.min(HEADING_ROOM, CAPITAL_WIDTH * lengthOf(heading));

  return (
    <Card onLayout={onLayout} style={styles.card}>
      <View style={styles.top}>
        <View style={[styles.heading, { flexBasis: size.target + headingRoom * window.fontScale }]}>
          <RichText role="heading" aria-level={2} variant="overline" color="softInk" style={styles.shrinks}>
            {heading}
          </RichText>
          {action}
        </View>
        <StatusPill tone={status.tone} label={status.label} />
      </View>
      {answer && <Answer answer={answer} width={width} />}
      {reason && <Reason reason={reason} tone={status.tone} />}
      {stats.length > 0 && <Stats stats={stats} width={width} />}
      {children}
      {check && <Check check={check} />}
    </Card>
  );
}

const INSET = space.lg - size.border;

const styles = StyleSheet.create({
  card: { gap: space.sm },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  heading: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  shrinks: { flexShrink: 1 },
  reason: { gap: space.xs, paddingVertical: space.xs },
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
