import { RESOURCES } from './i18n';

const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;

function flattenMessages(node, keyPrefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenMessages(value, `${keyPrefix}${key}.`),
  );
}

const getMessages = language =>
  new Map(flattenMessages(RESOURCES[language].translation));

/** Returns the English keys, with the plural forms that `language` needs. */
function getExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...getMessages('en').keys()].flatMap(key =>
    pluralCategories.map(category =>
      key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`),
    ),
  );
  return [...new Set(keys)].sort();
}

function listPlaceholders(message = '') {
  const names = [...message.matchAll(/{{(\w+)/g)].map(match => match[1]);
  return [...new Set(names)].filter(name => name !== 'count').sort();
}

describe.each(Object.keys(RESOURCES))('%s', language => {
  it('has no missing or extra key', () => {
    expect([...getMessages(language).keys()].sort()).toEqual(
      getExpectedKeys(language),
    );
  });

  it('uses the placeholders of the English text', () => {
    const englishMessages = getMessages('en');

    for (const [key, message] of getMessages(language)) {
      expect([key, listPlaceholders(message)]).toEqual([
        key,
        listPlaceholders(englishMessages.get(key)),
      ]);
    }
  });
});
