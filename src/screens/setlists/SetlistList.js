import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupedRow } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { FIXED_SCROLL_OFFSET } from '../../constants/lists';
import { SPACING } from '../../constants/theme';
import { useLibraryStore } from '../../contexts/StoresContext';
import { groupSetlists } from '../../domain/setlist/groupSetlists';
import { formatIsoDate } from '../../lib/formatting';
import { SetlistRow } from './SetlistRow';

function createRows({ name, setlists }) {
  const setlistRows = setlists.map((setlist, index) => ({
    id: setlist.id,
    kind: 'setlist',
    groupName: name,
    setlist,
    isFirst: index === 0,
    isLast: index === setlists.length - 1,
  }));
  return [{ id: name, kind: 'header', groupName: name }, ...setlistRows];
}

/** The band's setlists under the headings Upcoming, No date and Past. */
export function SetlistList({ selectedSetlistId, onSelect }) {
  const { t, i18n } = useTranslation();
  const setlists = useLibraryStore((state) => state.setlists);
  const groups = groupSetlists(setlists, formatIsoDate(new Date()), i18n.language);

  function renderRow({ item: { kind, groupName, setlist, isFirst, isLast } }) {
    if (kind === 'header') return <SectionHeader title={t(`setlists.list.groups.${groupName}`)} />;
    return (
      <GroupedRow isFirst={isFirst} isLast={isLast}>
        <SetlistRow
          setlist={setlist}
          isHighlighted={setlist.id === selectedSetlistId}
          isPast={groupName === 'past'}
          onSelect={onSelect}
        />
      </GroupedRow>
    );
  }

  return (
    <FlashList
      data={groups.flatMap(createRows)}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
