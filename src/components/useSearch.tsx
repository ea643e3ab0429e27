import {useState, type ReactElement} from 'react';
import {searchByName} from '../core/forms/search';
import AppText from './AppText';
import IconButton from './IconButton';
import InputBox from './InputBox';

/** A list of up to this many is quicker to scroll than to search. */
const SHORT_LIST = 12;

/** Narrows a long list by name. `box` is null for a short one, and says so when nothing is found. */
export function useSearch<Item>(
  items: readonly Item[],
  nameOf: (item: Item) => string,
): {found: Item[]; box: ReactElement | null} {
  const [typed, setTyped] = useState('');
  const found = searchByName(items, nameOf, typed);
  const box = (
    <>
      <InputBox
        aria-label="Search"
        placeholder="Search"
        returnKeyType="search"
        autoCapitalize="none"
        value={typed}
        onChangeText={setTyped}>
        {typed !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="secondaryText"
            onPress={() => setTyped('')}
          />
        )}
      </InputBox>
      {found.length === 0 && (
        <AppText color="secondaryText" role="status" centered>
          No name matches. Try fewer letters.
        </AppText>
      )}
    </>
  );
  return {found, box: items.length > SHORT_LIST || typed !== '' ? box : null};
}
