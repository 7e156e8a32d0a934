import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CategoryChips, { ALL, inCategory } from '@/Components/Catalog/CategoryChips';
import CategoryHeading from '@/Components/Catalog/CategoryHeading';
import MethodRow from '@/Components/Catalog/MethodRow';
import MethodSearchField from '@/Components/Catalog/MethodSearchField';
import Wordmark from '@/Components/Catalog/Wordmark';
import { EmptyState, GroupedList, Screen, ScreenHeader, Text } from '@/Components/Kit';
import { CATEGORIES } from '@/engine/methods/catalog';
import { searchMethods } from '@/presentation/methodSearch';

const sectionsOf = (methods) =>
  CATEGORIES.map((key) => ({ key, data: methods.filter(inCategory(key)) })).filter(
    ({ data }) => data.length > 0,
  );

export default function Methods() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(ALL);

  // A new search looks everywhere, so that a forgotten chip cannot hide the method that was asked for.
  const search = (text) => {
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
            <View>
              <ScreenHeader title={<Wordmark />} />
              <Text color="softInk">{t('catalog.tagline')}</Text>
            </View>
            <MethodSearchField query={query} onChange={search} />
            <CategoryChips categories={CATEGORIES} value={category} onChange={setCategory} />
          </>
        }
        empty={
          <EmptyState
            icon="magnify"
            title={t('catalog.nothing.title')}
            text={t('catalog.nothing.text')}
            action={{ label: t('catalog.nothing.action'), onPress: () => search('') }}
          />
        }
      />
    </Screen>
  );
}
