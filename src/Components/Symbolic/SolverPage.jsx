import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HtmlPage } from '@/Components/Math';
import solverPage from '@/generated/solverPage';
import { useSymbolicStore } from '@/stores/useSymbolicStore';

/**
 * The page in which symbolic problems are solved. A phone may suspend a WebView that has no size or whose
 * screen is put away, so this one lies at the root, behind every screen.
 */
export default function SolverPage() {
  const { t } = useTranslation();
  const { life, job, receive } = useSymbolicStore();
  if (life === 0) return null;

  return (
    <HtmlPage
      key={life}
      aria-hidden
      page={solverPage}
      title={t('symbolic.title')}
      content={job}
      onMessage={receive}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, pointerEvents: 'none' },
});
