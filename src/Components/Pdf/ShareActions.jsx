import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Chip, Text } from '@/Components/Kit';
import { usePdfShare } from '@/hooks/usePdfShare';

function Sharing({ document }) {
  const { t } = useTranslation();
  const { phase, isBusy, start, cancel } = usePdfShare(document);

  return (
    <>
      {phase === 'failed' && (
        <Banner
          tone="bad"
          title={t('pdf.share.failed')}
          text={t('pdf.share.advice')}
          style={styles.wholeRow}
        />
      )}
      {/* Cancel appears above Share, where the second tap of a double tap cannot land on it. */}
      {phase === 'rendering' && (
        <View aria-live="polite" style={[styles.wholeRow, styles.progress]}>
          <Text variant="strong" style={styles.words}>
            {t('pdf.share.working')}
          </Text>
          <Chip label={t('common.cancel')} onPress={cancel} />
        </View>
      )}
      <Button grow icon="share-variant-outline" label={t('pdf.share.label')} busy={isBusy} onPress={start} />
    </>
  );
}

/** The footer of PDF Preview. A share that is waiting for pages ends when they turn out to be impossible. */
export default function ShareActions({ layout: { status, document } }) {
  const { t } = useTranslation();
  if (status === 'working' || status === 'ready') return <Sharing document={document} />;
  return <Button grow disabled icon="share-variant-outline" label={t('pdf.share.label')} />;
}

const styles = StyleSheet.create({
  wholeRow: { width: '100%' },
  progress: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
