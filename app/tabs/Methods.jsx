import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CategoryChips, { ALL, inCategory } from '@/Components/Catalog/CategoryChips';
import CategoryHeading from '@/Components/Catalog/CategoryHeading';
import MethodRow from '@/Components/Catalog/MethodRow';
import MethodSearchField from '@/Components/Catalog/MethodSearchField';
import Wordmark from '@/Components/Catalog/Wordmark';
import { EmptyState, GroupedList, Screen, ScreenHeader, Text } from '@/Components/Kit';
import { CATEGORIES } from '@/engine/methods/catalog';
import { useIsCompactLandscape } from '@/hooks/useIsCompactLandscape';
import { searchMethods } from '@/presentation/methodSearch';
import { space } from '@/theme/tokens';

const sectionsOf = (methods) =>
  CATEGORIES.map((key) => ({ key, data: methods.filter(inCategory(key)) })).filter(
    ({ data }) => data.length > 0,
  );

export default function Methods() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(ALL);
  const isCompactLandscape = useIsCompactLandscape();

  // A new query resets the category filter, which could otherwise hide matching methods.
  const updateQuery = (text) => {
    setQuery(text);
    setCategory(ALL);
  };

  return (
    <Screen scroll={false}>
      <GroupedList
        sections={sectionsOf(searchMethods(query).filter(inCategory(category)))}
        renderSectionHeader={({ section }) => (
          <CategoryHeading category={section.key} count={section.data.length} />
        )}
        renderItem={({ item }) => <MethodRow method={item} />}
        header={
          <>
            <View style={[styles.header, isCompactLandscape && styles.landscapeHeader]}>
              <View style={isCompactLandscape && styles.landscapeColumn}>
                <ScreenHeader title={<Wordmark />} />
                {!isCompactLandscape && <Text color="softInk">{t('catalog.tagline')}</Text>}
              </View>
              <View style={isCompactLandscape && styles.landscapeColumn}>
                <MethodSearchField query={query} onChange={updateQuery} />
              </View>
            </View>
            <CategoryChips categories={CATEGORIES} value={category} onChange={setCategory} />
          </>
        }
        empty={
          <EmptyState
            icon="magnify"
            title={t('catalog.nothing.title')}
            text={t('catalog.nothing.text')}
            action={{ label: t('catalog.nothing.action'), onPress: () => updateQuery('') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  landscapeHeader: { flexDirection: 'row', alignItems: 'flex-end' },
  landscapeColumn: { flex: 1 },
});
