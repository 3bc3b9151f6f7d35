import {
  buildBook,
  buildEntry,
  buildLocale,
  TEST_BOOK,
  TEST_TODAY,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { updateSettings } from '../../database/settings';
import { MAX_AMOUNT_MINOR } from '../../domain/money';
import { createLocalization } from '../../locales/localization';
import { buildWidgetSnapshot, getWidgetMonth } from './widgetSnapshot';

const TRIP_BOOK = buildBook({ color: '#F56B5C', currency: 'EUR' });

async function createSnapshot({ settings = {}, ...contextOptions } = {}) {
  const context = await createTestContext(contextOptions);
  await updateSettings(context.database, settings);
  const { i18n, formatter } = createLocalization(
    context.platform.device.getLocale(),
  );
  return buildWidgetSnapshot(context, i18n.t, formatter);
}

describe('amounts', () => {
  it('formats the balance, income and expense of this month', async () => {
    const snapshot = await createSnapshot({
      entries: [
        buildEntry({ type: 'income', amountMinor: 424000, date: '2026-10-01' }),
        buildEntry({ amountMinor: 223702, date: '2026-10-31' }),
        buildEntry({ date: '2026-09-30' }),
      ],
    });

    expect(getWidgetMonth(snapshot, TEST_TODAY)).toEqual({
      balanceLabel: 'October balance',
      balance: '+$2,002.98',
      balanceFraction: '.98',
      income: '+$4,240.00',
      expense: '−$2,237.02',
    });
  });

  it.each([
    ['KRW', 500000, '+₩500,000', ''],
    ['BHD', 1005, '+BHD\u00A01.005', '.005'],
    ['USD', 3_000_000_000, '+$30,000,000.00', '.00'],
  ])(
    'shows an income of %s %d minor units exactly',
    async (currency, amountMinor, balance, balanceFraction) => {
      const snapshot = await createSnapshot({
        books: [{ ...TEST_BOOK, currency }],
        entries: [buildEntry({ type: 'income', amountMinor })],
      });

      expect(getWidgetMonth(snapshot, TEST_TODAY)).toMatchObject({
        balance,
        balanceFraction,
      });
    },
  );

  it('shows no figure for a total that cannot be formatted exactly', async () => {
    const snapshot = await createSnapshot({
      entries: Array.from({ length: 1001 }, () =>
        buildEntry({ amountMinor: MAX_AMOUNT_MINOR }),
      ),
    });

    expect(getWidgetMonth(snapshot, TEST_TODAY)).toMatchObject({
      balance: 'Too large to show',
      balanceFraction: '',
    });
  });

  it.each([
    ['de-DE', 'Saldo im Oktober', '−1.234,50\u00A0€', ',50\u00A0€'],
    ['ko-KR', '10월 잔액', '−€1,234.50', '.50'],
  ])(
    'follows the %s locale',
    async (languageTag, balanceLabel, balance, balanceFraction) => {
      const snapshot = await createSnapshot({
        books: [TRIP_BOOK],
        entries: [buildEntry({ bookId: TRIP_BOOK.id, amountMinor: 123450 })],
        locale: buildLocale(languageTag, 'EUR'),
      });

      expect(getWidgetMonth(snapshot, TEST_TODAY)).toMatchObject({
        balanceLabel,
        balance,
        balanceFraction,
      });
    },
  );
});

describe('a new month with the app closed', () => {
  const now = new Date('2027-01-31T23:00:00');
  const januaryEntry = buildEntry({ amountMinor: 50000, date: '2027-01-15' });

  it('shows zero under the name of a month without entries', async () => {
    const snapshot = await createSnapshot({ now, entries: [januaryEntry] });

    expect(getWidgetMonth(snapshot, '2027-01-31').balance).toBe('−$500.00');
    expect(getWidgetMonth(snapshot, '2027-02-01')).toMatchObject({
      balanceLabel: 'February balance',
      balance: '$0.00',
      income: '$0.00',
      expense: '$0.00',
    });
  });

  it('shows January again when a flight moves the date back', async () => {
    const snapshot = await createSnapshot({
      now: new Date('2027-02-01T09:00:00'),
      entries: [januaryEntry],
    });

    expect(getWidgetMonth(snapshot, '2027-01-31').balance).toBe('−$500.00');
  });

  it('shows the entries that were dated ahead', async () => {
    const februaryEntry = buildEntry({ amountMinor: 900, date: '2027-02-10' });
    const snapshot = await createSnapshot({
      now,
      entries: [januaryEntry, februaryEntry],
    });

    expect(getWidgetMonth(snapshot, '2027-02-01').balance).toBe('−$9.00');
  });
});

describe('book', () => {
  const books = [TEST_BOOK, TRIP_BOOK];

  it('is the widget book, whichever book is current', async () => {
    const snapshot = await createSnapshot({
      books,
      entries: [buildEntry()],
      settings: { currentBookId: TEST_BOOK.id, widgetBookId: TRIP_BOOK.id },
    });

    expect(snapshot).toMatchObject({
      bookName: 'Trip',
      currency: 'EUR',
      gradientLight: ['#F8C3EC', '#FFB7B9', '#FFC5A5', '#FFE9A6'],
    });
    expect(getWidgetMonth(snapshot, TEST_TODAY).balance).toBe('€0.00');
  });

  it.each([
    ['none is chosen', null],
    ['the chosen one is gone', buildBook().id],
  ])('is the current book when %s', async (_, widgetBookId) => {
    const snapshot = await createSnapshot({
      books,
      settings: { currentBookId: TRIP_BOOK.id, widgetBookId },
    });

    expect(snapshot.bookName).toBe('Trip');
  });
});

describe('with the lock on', () => {
  const entries = [buildEntry({ amountMinor: 43210 })];

  it('holds no amounts', async () => {
    const snapshot = await createSnapshot({
      entries,
      settings: { lockEnabled: true },
    });

    expect(snapshot.months).toEqual({});
    expect(getWidgetMonth(snapshot, TEST_TODAY)).toEqual({
      balanceLabel: 'Amounts hidden',
      balance: '••••',
      balanceFraction: '',
      income: '••••',
      expense: '••••',
    });
  });

  it('holds amounts when showWidgetAmounts is on', async () => {
    const snapshot = await createSnapshot({
      entries,
      settings: { lockEnabled: true, showWidgetAmounts: true },
    });

    expect(getWidgetMonth(snapshot, TEST_TODAY).balance).toBe('−$432.10');
  });
});
