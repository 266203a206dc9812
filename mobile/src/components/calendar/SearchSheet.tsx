import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, ListGroup, ListRow, Sheet, Stack, Text, TextField } from '../ui';

export interface SearchOption<Value> {
  key: string;
  title: string;
  subtitle: string;
  isSelected: boolean;
  value: Value;
}

interface SearchSheetProps<Value> {
  title: string;
  searchLabel: string;
  emptyMessage: string;
  listOptions(searchText: string): SearchOption<Value>[];
  onSelect(value: Value): void;
  onClose(): void;
}

const PAGE_SIZE = 20;
/** A `Sheet` fits its content, so without a minimum height the field would move with each typed character. */
const MIN_HEIGHT_FRACTION = 0.85;

/** An open sheet that picks one of the options that match a typed text. */
export function SearchSheet<Value>(props: SearchSheetProps<Value>): ReactNode {
  const { title, searchLabel, emptyMessage, listOptions, onSelect, onClose } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState({ text: '', shownCount: PAGE_SIZE });
  const minHeight = useWindowDimensions().height * MIN_HEIGHT_FRACTION;
  const options = listOptions(search.text);

  return (
    <Sheet title={title} isOpen onClose={onClose}>
      <Stack style={{ minHeight }}>
        <TextField
          label={searchLabel}
          icon="search"
          autoCorrect={false}
          value={search.text}
          onChangeText={(text) => setSearch({ text, shownCount: PAGE_SIZE })}
        />
        {options.length === 0 ? (
          <Text color="textMuted" align="center">
            {emptyMessage}
          </Text>
        ) : (
          <ListGroup>
            {options.slice(0, search.shownCount).map((option) => (
              <ListRow
                key={option.key}
                title={option.title}
                subtitle={option.subtitle}
                selection={{ role: 'radio', isSelected: option.isSelected }}
                onPress={() => {
                  onClose();
                  onSelect(option.value);
                }}
              />
            ))}
          </ListGroup>
        )}
        {options.length > search.shownCount && (
          <Button
            label={t('calendar.showMoreResults')}
            variant="outline"
            onPress={() => setSearch({ ...search, shownCount: search.shownCount + PAGE_SIZE })}
          />
        )}
      </Stack>
    </Sheet>
  );
}
