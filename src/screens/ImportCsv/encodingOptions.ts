import type { TFunction } from 'i18next';
import type { SheetOption } from '../../components/OptionSheet/OptionSheet';

/** WHATWG labels with the script that each encodes. */
const ENCODINGS = [
  ['UTF-8', 'unicode'],
  ['Windows-1252', 'western'],
  ['EUC-KR', 'korean'],
  ['Shift_JIS', 'japanese'],
  ['GB18030', 'simplifiedChinese'],
  ['Big5', 'traditionalChinese'],
  ['Windows-1250', 'centralEuropean'],
  ['Windows-1251', 'cyrillic'],
  ['Windows-1253', 'greek'],
  ['Windows-1254', 'turkish'],
  ['Windows-1255', 'hebrew'],
  ['Windows-1256', 'arabic'],
  ['Windows-1257', 'baltic'],
  ['Windows-1258', 'vietnamese'],
  ['Windows-874', 'thai'],
  ['Macintosh', 'western'],
  ['UTF-16LE', 'unicode'],
  ['UTF-16BE', 'unicode'],
] as const;

export function listEncodingOptions(t: TFunction): SheetOption<string>[] {
  return ENCODINGS.map(([name, script]) => ({
    value: name.toLowerCase(),
    label: name,
    detail: t(`csvImport.encodings.${script}`),
  }));
}
