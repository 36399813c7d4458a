import { useState, type ReactElement } from 'react';

import { useMessages } from '@/context/locale';
import { buildSearchText, normalizeSearchText } from '@/domain/searchText';
import type { SheetController } from '@/hooks/useSheet';
import { commonMessages } from '@/i18n/messages/common';

import { CardList } from './CardList';
import { NoResults } from './NoResults';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

export interface Choice {
  id: string;
  title: string;
  subtitle?: string;
}

interface ChoiceListProps {
  sheet: SheetController;
  /** Called when the sheet opens. */
  listChoices: () => Choice[];
  selectedId: string;
  onSelect: (id: string) => void;
}

/** A searchable sheet for a long list of choices. */
export function ChoiceSheet({ title, ...props }: ChoiceListProps & { title: string }): ReactElement {
  return (
    <Sheet sheet={props.sheet} title={title} kind="list">
      <ChoiceList {...props} />
    </Sheet>
  );
}

function ChoiceList({ sheet, listChoices, selectedId, onSelect }: ChoiceListProps): ReactElement {
  const messages = useMessages(commonMessages);
  const [searchText, setSearchText] = useState('');
  const [choices] = useState(() => indexChoices(listChoices(), selectedId));
  const query = normalizeSearchText(searchText);

  function selectChoice(id: string): void {
    onSelect(id);
    sheet.close();
  }

  return (
    <>
      <SearchField label={messages.search} value={searchText} onChangeText={setSearchText} />
      <CardList
        rows={choices.filter((choice) => choice.searchText.includes(query))}
        queryKey={query}
        renderRow={({ id, title, subtitle }) => (
          <OptionRow
            role="radio"
            title={title}
            subtitle={subtitle}
            isChecked={id === selectedId}
            onPress={() => selectChoice(id)}
          />
        )}
        emptyState={<NoResults />}
      />
    </>
  );
}

/** Sorts by title, with the selected choice first. */
function indexChoices(choices: Choice[], selectedId: string): (Choice & { searchText: string })[] {
  return choices
    .map((choice) => ({ ...choice, searchText: buildSearchText([choice.title, choice.id]) }))
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1))
    .sort((first, second) => Number(second.id === selectedId) - Number(first.id === selectedId));
}
