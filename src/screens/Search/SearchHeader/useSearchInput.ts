import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import {
  commitTypedTags,
  type SearchFilter,
} from '../../../domain/searchFilter';
import { endsWithTagSeparator } from '../../../domain/tagText';
import { useAppDispatch } from '../../../store/hooks';
import { setSearchText, updateSearch } from '../../../store/slices/searchSlice';

interface SearchInput {
  inputKey: number;
  inputRef: RefObject<TextInput | null>;
  changeText: (text: string) => void;
}

/** Synchronizes the uncontrolled search input with `filter.text`. */
export function useSearchInput(filter: SearchFilter): SearchInput {
  const dispatch = useAppDispatch();
  const inputRef = useRef<TextInput>(null);
  const inputTextRef = useRef(filter.text);
  const [inputKey, setInputKey] = useState(0);

  useLayoutEffect(() => {
    if (filter.text === inputTextRef.current) {
      return;
    }
    inputTextRef.current = filter.text;
    // Clearing keeps the focus. Any other text needs a remount.
    if (filter.text === '') {
      inputRef.current?.clear();
    } else {
      setInputKey(key => key + 1);
    }
  }, [filter]);

  function changeText(text: string): void {
    inputTextRef.current = text;
    const committedFilter = commitTypedTags({ ...filter, text });
    const hasOnlyFinishedTags =
      endsWithTagSeparator(text) && committedFilter.text === '';
    dispatch(
      hasOnlyFinishedTags ? updateSearch(committedFilter) : setSearchText(text),
    );
  }

  return { inputKey, inputRef, changeText };
}
