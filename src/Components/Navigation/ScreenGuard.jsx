import { useNavigation } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/Components/Kit';

function Crashed({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type, index } = navigation.getState();
  const action =
    type === 'stack' && index > 0
      ? { label: t('common.crash.goBack'), onPress: () => navigation.goBack() }
      : { label: t('common.tryAgain'), onPress: () => resetErrorBoundary() };

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        text={t('common.crash.text')}
        action={action}
      />
    </Screen>
  );
}

/** A navigator's `screenLayout`: an error in one screen leaves the others standing, and a way out. */
export const guardScreen = ({ children }) => (
  <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
);
