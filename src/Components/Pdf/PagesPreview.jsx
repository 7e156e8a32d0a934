import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Card, IconButton, ProgressBar, Text } from '@/Components/Kit';
import { HtmlPage } from '@/Components/Math';
import documentPage from '@/generated/documentPage';
import { useStyles } from '@/hooks/useTheme';
import { PAGE_LIMIT } from '@/presentation/document/choices';
import { ZOOM, withinZoomRange } from '@/presentation/document/zoom';

/** The real pages of `layout` (from usePdfLayout) with their count, or why there are none. */
export default function PagesPreview({ layout, isEnlarged, onToggleSize, onShorten }) {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const [zoom, setZoom] = useState(ZOOM.least);
  const content = useMemo(() => ({ zoom }), [zoom]);
  const { status, progress, document, retry, pageProps } = layout;
  const zoomBy = (factor) => () => setZoom(withinZoomRange(zoom * factor));

  function receive(message) {
    if (message.type === 'zoom') setZoom(message.zoom);
    else pageProps.onMessage(message);
  }

  return (
    <Card well style={[styles.well, !isEnlarged && styles.belowOptions]}>
      <View style={styles.bar}>
        <View aria-live="polite" style={styles.count}>
          <Text variant="overline" color="softInk">
            {t('pdf.preview.label')}
          </Text>
          {document && <Text variant="label">{t('pdf.preview.pages', { count: document.pageCount })}</Text>}
          {status === 'working' && (
            <ProgressBar label={t('pdf.preview.working')} value={progress} style={styles.progress} />
          )}
        </View>
        <IconButton
          icon="minus"
          label={t('pdf.preview.zoomOut')}
          disabled={zoom <= ZOOM.least}
          onPress={zoomBy(1 / ZOOM.step)}
        />
        <IconButton
          icon="plus"
          label={t('pdf.preview.zoomIn')}
          disabled={zoom >= ZOOM.most}
          onPress={zoomBy(ZOOM.step)}
        />
        <IconButton
          icon={isEnlarged ? 'arrow-collapse' : 'arrow-expand'}
          label={t(isEnlarged ? 'pdf.preview.shrink' : 'pdf.preview.enlarge')}
          onPress={onToggleSize}
        />
      </View>
      {status === 'tooLong' && (
        <Banner
          tone="warning"
          title={t('pdf.tooLong.title')}
          text={t('pdf.tooLong.text', { limit: PAGE_LIMIT })}
          action={{ label: t('pdf.tooLong.action'), onPress: onShorten }}
        />
      )}
      {status === 'failed' && (
        <Banner
          tone="bad"
          title={t('pdf.preview.failed')}
          text={t('pdf.preview.advice')}
          action={{ label: t('common.tryAgain'), onPress: retry }}
        />
      )}
      <HtmlPage
        {...pageProps}
        page={documentPage}
        title={t('pdf.preview.title')}
        content={content}
        onMessage={receive}
        scrolls
        style={[styles.pages, styles[status]]}
      />
    </Card>
  );
}

const makeStyles = ({ colors, space }) =>
  StyleSheet.create({
    well: { flexGrow: 1, gap: space.sm, padding: space.sm + 2 },
    belowOptions: { minHeight: 340 },
    bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
    count: { flex: 1, paddingHorizontal: space.xs },
    progress: { marginVertical: space.xs, backgroundColor: colors.card },
    pages: { flex: 1 },
    working: { opacity: 0.6 },
    tooLong: { opacity: 0 },
    failed: { opacity: 0 },
  });
