import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useWording } from '@/hooks/useWording';
import { answerText } from '@/presentation/result/answerText';
import { showToast } from '@/stores/useToastStore';

export function useCopyAnswer(record, { answer }) {
  const { t } = useTranslation();
  const wording = useWording();

  return async () => {
    const isCopied = await setStringAsync(answerText(record, answer, wording));
    showToast(t(isCopied ? 'result.copied' : 'result.notCopied'));
  };
}
