import type { i18n as Wording } from 'i18next';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface Props {
  wording: Wording;
  children: ReactNode;
}

/** Plays the phone's own mirroring. React-native-web resolves `start` and `end` by the nearest view's `dir`, not the page's. */
export function PageLanguage({ wording, children }: Props): ReactElement {
  const lang = useTranslation(undefined, { i18n: wording }).i18n.language;
  const dir = wording.dir(lang);
  useLayoutEffect(() => {
    Object.assign(document.documentElement, { lang, dir });
  }, [lang, dir]);
  return (
    <View {...{ dir }} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
