import { daysBetween, localDateOf, type LocalDate } from '@/core/dates';
import type { Profile } from '@/core/schemas';
import { dateText } from '@/services/format';
import { i18n } from '@/services/i18n';

const NEWS_FOR_DAYS = 30;

export const pinResetText = (resetAt: number): string =>
  i18n.t('profiles.reset.mark', { date: dateText(resetAt, 'withYear') });

/** Nobody can dismiss this, so whoever reset the PIN cannot hide it from the profile's owner. */
export const recentPinResetText = ({ pinResetAt }: Profile, today: LocalDate): string | null =>
  pinResetAt !== null && daysBetween(localDateOf(pinResetAt), today) <= NEWS_FOR_DAYS
    ? pinResetText(pinResetAt)
    : null;
