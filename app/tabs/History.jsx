import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import CategoryChips, { ALL, inCategory } from '@/Components/Catalog/CategoryChips';
import DayHeading from '@/Components/History/DayHeading';
import EntryRow from '@/Components/History/EntryRow';
import EntrySheet from '@/Components/History/EntrySheet';
import UndoBar from '@/Components/History/UndoBar';
import { Banner, EmptyState, GroupedList, Screen, ScreenHeader } from '@/Components/Kit';
import { CATEGORIES } from '@/engine/methods/catalog';
import { useReopen } from '@/hooks/useReopen';
import { byDay } from '@/presentation/days';
import { useHistoryStore } from '@/stores/useHistoryStore';

const categoriesIn = (entries) =>
  [...CATEGORIES, 'symbolic'].filter((category) => entries.some(inCategory(category)));

export default function History({ navigation }) {
  const { t } = useTranslation();
  const { status, entries, load } = useHistoryStore();
  const { openingId, reopen } = useReopen();
  const [category, setCategory] = useState(ALL);
  const [inMenu, setInMenu] = useState(null);
  // Redraws the list on each visit, so that "Today" is still true after midnight.
  const focused = useIsFocused();

  const sections = useMemo(() => byDay(entries.filter(inCategory(category))), [entries, category]);
  if (sections.length === 0 && category !== ALL) setCategory(ALL);

  return (
    <Screen scroll={false} floating={<UndoBar />}>
      <GroupedList
        sections={sections}
        extraData={focused}
        windowSize={5}
        renderSectionHeader={({ section }) => <DayHeading day={section.day} />}
        renderItem={({ item }) => (
          <EntryRow entry={item} opening={item.id === openingId} onOpen={reopen} onMenu={setInMenu} />
        )}
        header={
          <>
            <ScreenHeader title={t('common.tabs.History')} />
            {status === 'failed' && (
              <Banner
                tone="bad"
                title={t('history.unread.title')}
                text={t('history.unread.text')}
                action={{ label: t('common.tryAgain'), onPress: load }}
              />
            )}
            {entries.length > 0 && (
              <CategoryChips categories={categoriesIn(entries)} value={category} onChange={setCategory} />
            )}
          </>
        }
        empty={
          status === 'ready' && (
            <EmptyState
              icon="bookmark-outline"
              title={t('history.empty.title')}
              text={t('history.empty.text')}
              action={{ label: t('history.empty.action'), onPress: () => navigation.navigate('Methods') }}
            />
          )
        }
      />
      {inMenu && <EntrySheet entry={inMenu} onClose={() => setInMenu(null)} />}
    </Screen>
  );
}
