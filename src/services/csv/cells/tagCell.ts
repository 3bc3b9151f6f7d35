import {
  MAX_TAG_LENGTH,
  MAX_TAGS_PER_ENTRY,
  normalizeTagName,
  TAG_CHARACTERS,
} from '../../../domain/tags';
import { truncateText } from '../../../domain/text';
import { memoize } from '../memoize';
import type { AdjustmentReason } from '../types';
import { PLACEHOLDER_TAG_NAMES } from '../vocabulary/rowMarkers';

interface TagCell {
  tagNames: string[];
  adjustments: AdjustmentReason[];
}

interface ConvertedLabel {
  tagName?: string;
  adjustment?: AdjustmentReason;
}

/** A "#" starts a label and stays part of it. */
const LABEL_PATTERN = /#?[^,;|:>#]+/g;

/** The marks after a separator belong to it, as an emoji's U+FE0F does. */
const WORD_SEPARATOR_PATTERN = new RegExp(`[^${TAG_CHARACTERS}]\\p{M}*`, 'u');

/** Returns a parser for a list of categories, labels or hashtags. */
export function createTagParser(): (text: string) => TagCell {
  const getConvertedLabel = memoize(convertLabel);
  return memoize(text => {
    const labels = (text.match(LABEL_PATTERN) ?? []).map(getConvertedLabel);
    const tagNames = new Set(labels.flatMap(label => label.tagName ?? []));
    const adjustments = new Set(
      labels.flatMap(label => label.adjustment ?? []),
    );
    if (tagNames.size > MAX_TAGS_PER_ENTRY) {
      adjustments.add('tagDropped');
    }
    return {
      tagNames: Array.from(tagNames).slice(0, MAX_TAGS_PER_ENTRY),
      adjustments: Array.from(adjustments),
    };
  });
}

function convertLabel(label: string): ConvertedLabel {
  const words = normalizeTagName(label)
    .replace(/['’]/g, '')
    .split(WORD_SEPARATOR_PATTERN)
    .filter(word => word !== '');
  // Removing an apostrophe can leave a composable sequence.
  const fullName = normalizeTagName(words.join('_'));
  if (fullName === '') {
    return /^[\s-]*$/.test(label) ? {} : { adjustment: 'tagDropped' };
  }
  if (PLACEHOLDER_TAG_NAMES.has(fullName) && !label.startsWith('#')) {
    return {};
  }
  const tagName = truncateText(fullName, MAX_TAG_LENGTH);
  return tagName === fullName
    ? { tagName }
    : { tagName: tagName.replace(/_$/, ''), adjustment: 'tagShortened' };
}
