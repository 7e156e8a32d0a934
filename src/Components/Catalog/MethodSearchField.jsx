import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '@/Components/Kit';
import { methods } from '@/engine/methods/catalog';

export default function MethodSearchField({ query, onChange }) {
  const { t } = useTranslation();
  const prompt = t('catalog.search', { total: methods.length });

  return (
    <TextField
      role="searchbox"
      aria-label={prompt}
      placeholder={prompt}
      icon="magnify"
      value={query}
      onChangeText={onChange}
      maxLength={80}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        query !== '' && (
          <IconButton look="flat" icon="close" label={t('catalog.clear')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
