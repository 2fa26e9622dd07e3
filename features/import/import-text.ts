import { scaleNamed, type Setting } from '@/core/import';
import { splitAmount, STONES_AND_POUNDS } from '@/core/units';
import { dateText, numberText } from '@/services/format';
import { i18n } from '@/services/i18n';

/** A count for a plural, with the same number as the locale writes it. */
export const counted = (count: number) => ({ count, number: numberText(count) });

const LISTED_NAMES = 6;

/** “Waist”, “Hips” and 3 more */
export function namesText(names: readonly string[]): string {
  const listed = names
    .slice(0, LISTED_NAMES)
    .map((name) => i18n.t('dataImport.quoted', { name }))
    .join(', ');
  const more = names.length - LISTED_NAMES;
  return more > 0 ? i18n.t('dataImport.andMore', { listed, more }) : listed;
}

export function optionText({ kind, options, meanings }: Setting, option: string): string {
  const labels: Record<string, string> = i18n.t('dataImport.options', { returnObjects: true });
  const meaning = meanings?.[options.indexOf(option)];
  switch (kind) {
    case 'person':
    case 'dateColumn':
      return option || i18n.t('dataImport.unnamed');
    case 'dateOrder':
      return meaning
        ? i18n.t('common.labelled', { label: labels[option], value: dateText(meaning, 'withYear') })
        : (labels[option] ?? option);
    case 'decimalMark': {
      const isLarger = meanings?.every(
        (other) => Math.abs(Number(meaning)) >= Math.abs(Number(other)),
      );
      return isLarger
        ? i18n.t('dataImport.thousands', { value: meaning })
        : i18n.t('dataImport.decimal', { value: numberText(Number(meaning)) });
    }
    case 'stonePoint': {
      const [stones, pounds] = splitAmount(Number(meaning), STONES_AND_POUNDS);
      return i18n.t('dataImport.stonesAndPounds', { stones, pounds: numberText(pounds) });
    }
    case 'glassSize':
      return labels[option] ?? i18n.t('common.withUnit', { value: option, unit: 'ml' });
    case 'scale':
      return i18n.t('dataImport.scale', { ...scaleNamed(option) });
    default:
      return option === '' ? i18n.t('dataImport.noUnit') : (labels[option] ?? option);
  }
}
