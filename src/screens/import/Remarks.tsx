import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { grouped } from '../../import/grouped';
import { isChange, type Remark } from '../../import/remarks';
import { reasonText } from '../../import/wording';
import { spacing } from '../../theme';

/** A large export can leave out thousands of images. */
const NAMES = { atFirst: 5, step: 100 };

export function Remarks({
  remarks,
}: {
  remarks: readonly Remark[];
}): ReactElement {
  const { t } = useTranslation();
  const sections = grouped(
    remarks.map(remark => [isChange(remark) ? 'changed' : 'leftOut', remark]),
  );
  return (
    <>
      {(['leftOut', 'changed'] as const).map(section => {
        const reasons = grouped(
          (sections.get(section) ?? []).map(each => [each.reason.key, each]),
        );
        return (
          reasons.size > 0 && (
            <Section key={section} title={t(`importing.${section}`)}>
              {[...reasons].map(([key, alike]) => (
                <Names key={key} alike={alike} />
              ))}
            </Section>
          )
        );
      })}
    </>
  );
}

function Names({ alike }: { alike: readonly Remark[] }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(NAMES.atFirst);
  const more = Math.min(alike.length - shown, NAMES.step);
  return (
    <View style={styles.group}>
      <AppText>{alike[0] && reasonText(t, alike[0].reason)}</AppText>
      <AppText variant="detail" color="muted">
        {alike
          .slice(0, shown)
          .map(({ name }) => `•\u00A0${name || t('importing.untitled')}`)
          .join('\n')}
      </AppText>
      {more > 0 && (
        <Button
          variant="text"
          label={t('importing.more', { count: more })}
          onPress={() => setShown(shown + more)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
  },
});
