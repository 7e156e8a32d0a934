import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Button } from '@/Components/Kit';
import { usePdfShare } from '@/hooks/usePdfShare';

function Sharing({ document }) {
  const { t } = useTranslation();
  const { phase, isBusy, start, cancel } = usePdfShare(document);
  const isRendering = phase === 'rendering';

  return (
    <>
      {phase === 'failed' && (
        <Banner
          tone="bad"
          title={t('pdf.share.failed')}
          text={t('pdf.share.advice')}
          style={styles.failure}
        />
      )}
      <Button
        grow
        icon="share-variant-outline"
        label={t(isRendering ? 'pdf.share.working' : 'pdf.share.label')}
        busy={isBusy}
        onPress={start}
      />
      {isRendering && <Button variant="secondary" label={t('common.cancel')} onPress={cancel} />}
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
  failure: { width: '100%' },
});
