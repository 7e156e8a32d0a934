import { use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Card, Chip } from '@/Components/Kit';
import { RichText } from '@/Components/Math';
import { space } from '@/theme/tokens';
import { RevealContext } from '../useReveal';

function PasteReport({ report }) {
  const { t } = useTranslation();
  const { error, kind, count, skipped, undo } = report;
  if (error) return <Banner tone="bad" title={t(error.key, error.facts)} text={t('paste.kept')} />;

  const texts = skipped.map((text) => t('paste.quoted', { text })).join(', ');
  return (
    <Banner
      tone="good"
      icon="clipboard-check-outline"
      title={<RichText>{t(`paste.read.${kind}`, { height: count })}</RichText>}
      text={texts && t('paste.skipped', { texts })}
      action={{ label: t('form.undo'), icon: 'undo', onPress: undo }}
    />
  );
}

/** The card around a grid: its `title`, further `tools`, the Paste button and what the last paste did. */
export default function GridCard({ title, tools, paste, report, children }) {
  const { t } = useTranslation();
  const reveal = use(RevealContext);
  const reported = useRef(null);
  useEffect(() => {
    if (report) reveal(reported);
  }, [report, reveal]);

  return (
    <Card style={styles.card}>
      <View style={styles.tools}>
        <RichText variant="label" color="softInk" style={tools ? styles.ownLine : styles.title}>
          {title}
        </RichText>
        {tools}
        <Chip icon="content-paste" label={t('paste.action')} onPress={paste} />
      </View>
      {report && (
        <View ref={reported} collapsable={false}>
          <PasteReport report={report} />
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: space.sm + 2 },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  title: { flex: 1 },
  ownLine: { width: '100%' },
});
