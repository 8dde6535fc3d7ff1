import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../context/feedback';
import { LIMITS } from '../../../model/limits';
import { fitTyping } from '../../../model/typing';

/** Gives the text that a field may keep, and says what did not fit. `maxLength` would cut in silence. */
export function useLimit(
  field: 'title' | 'text' | 'itemText',
): (before: string, typed: string) => string {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const limit = LIMITS[field];
  return (before, typed) => {
    const { text, leftOut } = fitTyping(before, typed, limit);
    if (leftOut > 0) {
      toast(t(`editor.didNotFit.${field}`, { limit, count: leftOut }));
    }
    return text;
  };
}
