import { useState, type ReactElement } from 'react';

import { CardList } from '@/components/ui/cards/CardList';
import { OptionRow } from '@/components/ui/cards/OptionRow';
import { SearchField } from '@/components/ui/fields/SearchField';
import { NoResults } from '@/components/ui/NoResults';
import { useMessages } from '@/context/locale';
import { buildSearchText, normalizeSearchText } from '@/domain/searchText';
import type { SheetController } from '@/hooks/useSheet';
import { commonMessages } from '@/i18n/messages/common';

import { Sheet } from './Sheet';

interface Choice {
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
export function SearchableOptionSheet({
  title,
  ...props
}: ChoiceListProps & { title: string }): ReactElement {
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
  const sortedChoices = choices
    .map((choice) => ({ ...choice, searchText: buildSearchText([choice.title, choice.id]) }))
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
  return [
    ...sortedChoices.filter(({ id }) => id === selectedId),
    ...sortedChoices.filter(({ id }) => id !== selectedId),
  ];
}
