import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../context/feedback';
import { refusalOf, type Items } from '../../../model/checklist';
import { LIMITS } from '../../../model/limits';
import { cutAt, lengthOf } from '../../../model/text';

const QUOTED_LENGTH = 20;

/** Tells whether a list is past the limits, and if so shows the reason. */
export function useRefusal(
  wording: 'checklist.notAdded' | 'tools.notConverted',
): (items: Items) => boolean {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  return items => {
    const refusal = refusalOf(items);
    if (!refusal) return false;
    toast(
      refusal.reason === 'tooManyItems'
        ? t(`${wording}.tooManyItems`, {
            limit: LIMITS.items,
            total: refusal.count,
          })
        : t(`${wording}.itemTooLong`, {
            limit: LIMITS.itemText,
            start: cutAt(refusal.text.trim(), QUOTED_LENGTH),
            total: lengthOf(refusal.text),
          }),
    );
    return true;
  };
}
