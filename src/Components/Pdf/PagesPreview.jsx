import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Card, IconButton, ProgressBar, Text } from '@/Components/Kit';
import { HtmlPage } from '@/Components/Math';
import documentPage from '@/generated/documentPage';
import { useIsCompactLandscape } from '@/hooks/useIsCompactLandscape';
import { useStyles } from '@/hooks/useTheme';
import { PAGE_LIMIT } from '@/presentation/document/choices';
import { ZOOM, withinZoomRange } from '@/presentation/document/zoom';
import { maxToolbarFontScale } from '@/theme/tokens';

const MIN_HEIGHT = { portrait: 340, landscape: 200 };

/** Renders the pages of `layout` (from usePdfLayout) and their count, or an error banner. */
export default function PagesPreview({ layout, isEnlarged, onToggleSize, onShorten }) {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const isCompactLandscape = useIsCompactLandscape();
  const [zoom, setZoom] = useState(ZOOM.least);
  const content = useMemo(() => ({ zoom }), [zoom]);
  const { status, progress, document, retry, pageProps } = layout;
  const multiplyZoom = (factor) => setZoom(withinZoomRange(zoom * factor));
  const minHeight = isCompactLandscape ? MIN_HEIGHT.landscape : MIN_HEIGHT.portrait;

  function handleMessage(message) {
    if (message.type === 'zoom') setZoom(message.zoom);
    else pageProps.onMessage(message);
  }

  return (
    <Card
      well
      style={[styles.card, isCompactLandscape && styles.landscapeCard, !isEnlarged && { minHeight }]}
    >
      <View style={[styles.toolbar, isCompactLandscape && styles.landscapeToolbar]}>
        <View aria-live="polite" style={[styles.count, isCompactLandscape ? styles.fullWidth : styles.fill]}>
          <Text variant="overline" color="softInk" maxFontSizeMultiplier={maxToolbarFontScale}>
            {t('pdf.preview.label')}
          </Text>
          {document && (
            <Text variant="label" maxFontSizeMultiplier={maxToolbarFontScale}>
              {t('pdf.preview.pages', { count: document.pageCount })}
            </Text>
          )}
          {status === 'working' && (
            <ProgressBar label={t('pdf.preview.working')} value={progress} style={styles.progress} />
          )}
        </View>
        <IconButton
          icon="minus"
          label={t('pdf.preview.zoomOut')}
          disabled={zoom <= ZOOM.least}
          onPress={() => multiplyZoom(1 / ZOOM.step)}
        />
        <IconButton
          icon="plus"
          label={t('pdf.preview.zoomIn')}
          disabled={zoom >= ZOOM.most}
          onPress={() => multiplyZoom(ZOOM.step)}
        />
        <IconButton
          icon={isEnlarged ? 'arrow-collapse' : 'arrow-expand'}
          label={t(isEnlarged ? 'pdf.preview.shrink' : 'pdf.preview.enlarge')}
          onPress={onToggleSize}
        />
      </View>
      <View style={[styles.fill, styles.body]}>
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
          onMessage={handleMessage}
          scrolls
          style={[styles.fill, styles[status]]}
        />
      </View>
    </Card>
  );
}

const makeStyles = ({ colors, size, space }) =>
  StyleSheet.create({
    card: { flexGrow: 1, gap: space.sm, padding: space.sm + 2 },
    // The WebView captures vertical drags, so the toolbar beside it leaves an area that scrolls the screen.
    landscapeCard: { flexDirection: 'row-reverse' },
    toolbar: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
    landscapeToolbar: { width: 3 * size.target + 2 * space.sm, flexWrap: 'wrap', alignSelf: 'flex-end' },
    count: { paddingHorizontal: space.xs },
    progress: { marginVertical: space.xs, backgroundColor: colors.card },
    body: { gap: space.sm },
    fill: { flex: 1 },
    fullWidth: { width: '100%' },
    working: { opacity: 0.6 },
    tooLong: { opacity: 0 },
    failed: { opacity: 0 },
  });
