import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useWording } from '@/hooks/useWording';
import { answerText } from '@/presentation/result/answerText';
import { showConfirmation, showToast } from '@/stores/useToastStore';

export function useCopyAnswer(record, { answer }) {
  const { t } = useTranslation();
  const wording = useWording();

  return async () => {
    const isCopied = await setStringAsync(answerText(record, answer, wording));
    if (isCopied) showConfirmation(t('result.copied'));
    else showToast(t('result.notCopied'));
  };
}
