import type { IconName } from '../Icon/Icon';

/** Tag names in every app language, since a book can mix languages. */
const TAG_NAMES_BY_ICON: [IconName, string[]][] = [
  ['account-multiple-outline', ['friends', 'freunde', '친구']],
  ['airplane', ['travel', 'reisen', '여행']],
  ['book-open-outline', ['books', 'bücher', '책']],
  ['briefcase-outline', ['work', 'arbeit', '회사']],
  ['bus', ['transport', 'verkehr', '교통']],
  ['car-outline', ['car', 'auto', '자동차']],
  ['cart-outline', ['groceries', 'lebensmittel', '장보기']],
  ['coffee-outline', ['coffee', 'cafe', 'kaffee', '커피', '카페']],
  ['dumbbell', ['fitness', 'sport', '운동']],
  ['gift-outline', ['gifts', 'geschenke', '선물']],
  ['heart-pulse', ['health', 'gesundheit', '건강']],
  ['home-outline', ['rent', 'miete', '월세']],
  ['laptop', ['freelance', 'honorar', '부수입']],
  ['lightning-bolt-outline', ['bills', 'rechnungen', '공과금']],
  ['movie-open-outline', ['cinema', 'kino', '영화']],
  ['music-note-outline', ['music', 'musik', '음악']],
  ['paw-outline', ['pets', 'haustiere', '반려동물']],
  ['shopping-outline', ['shopping', 'einkauf', '쇼핑']],
  [
    'silverware-fork-knife',
    ['dining', 'food', 'restaurant', 'essen', '외식', '식비'],
  ],
  ['sofa-outline', ['home', 'wohnen', '집']],
  ['tshirt-crew-outline', ['clothes', 'kleidung', '옷']],
  ['wallet-outline', ['salary', 'gehalt', '월급']],
];

export function getTagIcon(tagName: string): IconName | undefined {
  return TAG_NAMES_BY_ICON.find(([, names]) => names.includes(tagName))?.[0];
}
