import { useMemo } from 'react';
import { asText, parsePhrase } from '@/domain/quickEntry/parsePhrase';
import type { ParsedPhrase } from '@/domain/quickEntry/parsePhrase';
import { otherReadingInWords, previewOf } from '@/domain/quickEntry/preview';
import type { PhrasePreview } from '@/domain/quickEntry/preview';
import type { DateOrder } from '@/domain/time/dateOrder';
import { useOffersDateOrder } from '@/stores/dateOrder';
import { useNow } from '@/stores/now';
import { useSettings } from '@/stores/settings';

/** What the user has tapped in the preview. It lasts for one phrase. */
export interface PhraseChoices {
  isPlain?: boolean;
  /** The word that was offered as a repeat, and taken. */
  takenOffer?: string;
}

export interface Reading {
  phrase: ParsedPhrase;
  preview: PhrasePreview;
  /** Saving gives something other than the text as it was typed. */
  isInterpreted: boolean;
  offer?: { word: string; isTaken: boolean };
  otherOrder?: { label: string; dateOrder: DateOrder };
}

/** The one reading that the marks, the preview and saving all share. */
export function usePhrase(text: string, { isPlain, takenOffer }: PhraseChoices): Reading {
  const now = useNow();
  const weekStart = useSettings((settings) => settings.weekStart);
  const dateOrder = useSettings((settings) => settings.dateOrder);
  const offersOrder = useOffersDateOrder();

  return useMemo(() => {
    const context = { now, weekStart, dateOrder };
    const typed = isPlain || text.trim() === '' ? asText(text) : parsePhrase(text, context);
    const offer = typed.offer
      ? { word: typed.offer, isTaken: typed.offer === takenOffer }
      : undefined;
    const phrase = offer?.isTaken ? parsePhrase(text, context, true) : typed;

    function otherOrder(): Reading['otherOrder'] {
      const order = dateOrder === 'monthFirst' ? 'dayFirst' : 'monthFirst';
      const other = parsePhrase(text, { ...context, dateOrder: order }, offer?.isTaken);
      const label = otherReadingInWords(phrase, other, now.date);
      return label ? { label, dateOrder: order } : undefined;
    }

    return {
      phrase,
      preview: previewOf(phrase, now),
      isInterpreted: !!phrase.task.dueDate || phrase.task.title !== text.trim(),
      offer,
      otherOrder: offersOrder && phrase.hasTwoOrders ? otherOrder() : undefined,
    };
  }, [text, isPlain, takenOffer, now, weekStart, dateOrder, offersOrder]);
}
