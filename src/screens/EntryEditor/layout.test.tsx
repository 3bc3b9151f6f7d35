import { screen, userEvent } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { buildEntry, TEST_BOOK } from '../../../test/builders';
import {
  openEditorFrom,
  openNewEntry,
  typeText,
} from '../../../test/entryEditor';
import { getKeyNames } from '../../../test/keypadKeys';
import { renderApp } from '../../../test/renderApp';
import { MAX_AMOUNT_MINOR } from '../../domain/money';
import { estimateTextWidth } from '../../styles/textWidth';

const SMALL_PHONE = { width: 320, height: 568 };

describe('with the system keyboard', () => {
  it('hides the keypad, keeps Save and limits a long note to three rows', async () => {
    await renderApp(SMALL_PHONE);
    await openNewEntry();

    await userEvent
      .setup()
      .paste(screen.getByLabelText('Note'), 'a'.repeat(200));

    expect(screen.queryByLabelText('Backspace')).toBeNull();
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveProp('numberOfLines', 3);
  });

  it.each(['Note', 'Add tag'])(
    'returns to the keypad from the return key of "%s"',
    async fieldName => {
      await renderApp();
      await openNewEntry();

      await typeText(fieldName, 'tea', { submitEditing: true });

      expect(screen.getByLabelText('Backspace')).toBeOnTheScreen();
    },
  );
});

describe('at 200% text size', () => {
  beforeEach(async () => {
    await renderApp({
      ...SMALL_PHONE,
      fontScale: 2,
      books: [{ ...TEST_BOOK, currency: 'KRW' }],
      entries: [buildEntry({ note: 'House', amountMinor: MAX_AMOUNT_MINOR })],
    });
    await openEditorFrom(/^House, /);
  });

  it('fits every digit of the largest amount', () => {
    const { value, style, allowFontScaling } =
      screen.getByLabelText('Amount').props;
    const { fontSize } = StyleSheet.flatten(style);

    expect(value).toBe('−₩999,999,999,999');
    expect(allowFontScaling).toBe(false);
    expect(estimateTextWidth(value, fontSize)).toBeLessThan(SMALL_PHONE.width);
  });

  it('keeps every key', () => {
    for (const name of [...getKeyNames('0123456789+-*/'), '00', 'Backspace']) {
      expect(screen.getByLabelText(name)).toBeEnabled();
    }
  });
});
