import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/common/ActionButton';
import { CardList } from '../../components/common/CardList';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { EmptyState } from '../../components/common/EmptyState';
import { LinkRow } from '../../components/common/IconRow';
import { Screen } from '../../components/common/Screen';
import { roomRow } from '../../components/rooms/roomRow';
import { AccessoryRow } from '../../components/tiles/AccessoryRow';
import type { Accessory } from '../../domain/accessory';
import type { ShownRoom } from '../../domain/rooms';
import { SEARCH_FILTERS } from '../../domain/settings';
import { useStores } from '../../hooks/useApp';
import { useRoomActions } from '../../hooks/useRooms';
import { useSearch } from '../../hooks/useSearch';
import { brand } from '../../theme/colors';
import { space } from '../../theme/metrics';
import { SearchField } from './SearchField';

function RoomResult({ room }: { room: ShownRoom }): ReactNode {
  const { reveal } = useRoomActions();
  return <LinkRow {...roomRow(room)} onPress={() => reveal(room.id)} />;
}

function renderResult(result: ShownRoom | Accessory): ReactNode {
  return 'kind' in result ? <AccessoryRow id={result.id} /> : <RoomResult room={result} />;
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useStores();
  const filter = useStore(settings, ({ searchFilter }) => searchFilter);
  const [query, setQuery] = useState('');
  const { rooms, accessories } = useSearch(query, filter);

  function showAll(): void {
    setQuery('');
    settings.update({ searchFilter: 'all' });
  }

  return (
    <Screen
      title={t('search.title')}
      headerField={<SearchField value={query} onChange={setQuery} />}
    >
      <View style={styles.filters}>
        <ChipRow>
          {SEARCH_FILTERS.map((searchFilter) => (
            <Chip
              key={searchFilter}
              label={t(`search.filter.${searchFilter}`)}
              chosen={searchFilter === filter}
              onPress={() => settings.update({ searchFilter })}
            />
          ))}
        </ChipRow>
      </View>
      <CardList<ShownRoom | Accessory>
        sections={[
          { title: t('search.rooms'), items: rooms },
          { title: t('search.accessories'), items: accessories },
        ]}
        renderItem={renderResult}
        empty={
          <EmptyState
            icon="search"
            color={brand.teal}
            title={t(`search.none.${query.trim() ? 'all' : filter}`)}
          >
            <ActionButton secondary label={t('search.showAll')} onPress={showAll} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: space.sm },
});
