import {
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { lengthOf } from '../model/text';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { OverlayProps } from './Overlay';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

const SHORTEST = 8;

interface FormProps {
  message?: string;
  /** The passphrase is a new one: it must be long enough, and is typed twice. */
  choosing?: boolean;
  /** Resolves to the words of a refusal, which appear under the field, or to nothing. */
  onSubmit: (passphrase: string) => Promise<string | void> | void;
  /** Further choices, under "Continue". */
  children?: ReactNode;
}

interface Props extends FormProps, Omit<OverlayProps, 'holdsInput'> {
  title: string;
}

export function PassphraseSheet({
  message,
  choosing,
  onSubmit,
  children,
  ...sheet
}: Props): ReactElement {
  return (
    <Sheet {...sheet} holdsInput>
      <PassphraseForm message={message} choosing={choosing} onSubmit={onSubmit}>
        {children}
      </PassphraseForm>
    </Sheet>
  );
}

export function PassphraseForm({
  message,
  choosing = false,
  onSubmit,
  children,
}: FormProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState({ first: '', repeat: '' });
  const [faults, setFaults] = useState<Partial<typeof typed>>({});
  const [shown, setShown] = useState(false);
  const [busy, setBusy] = useState(false);
  const repeatRef = useRef<ComponentRef<typeof TextInput>>(null);

  function faultsOf({ first, repeat }: typeof typed): typeof faults | null {
    if (first === '') return { first: t('backup.passphrase.missing') };
    if (!choosing) return null;
    if (lengthOf(first.trim()) < SHORTEST) {
      return { first: t('backup.passphrase.tooShort', { count: SHORTEST }) };
    }
    return first === repeat ? null : { repeat: t('backup.passphrase.differs') };
  }

  async function submit() {
    if (busy) return;
    const found = faultsOf(typed);
    setFaults(found ?? {});
    if (found) return;
    setBusy(true);
    const refusal = await Promise.resolve(onSubmit(typed.first)).catch(() =>
      t('common.failed'),
    );
    setBusy(false);
    if (refusal) setFaults({ first: refusal });
  }

  const field = (name: keyof typeof typed) =>
    ({
      value: typed[name],
      error: faults[name],
      onChangeText(text: string) {
        setTyped(before => ({ ...before, [name]: text }));
        setFaults({});
      },
      secureTextEntry: !shown,
      autoCapitalize: 'none',
      autoCorrect: false,
      spellCheck: false,
      submitBehavior: 'submit',
    }) as const;

  return (
    <View style={styles.form}>
      {message !== undefined && <AppText color="muted">{message}</AppText>}
      <TextField
        {...field('first')}
        autoFocus
        label={t('backup.passphrase.label')}
        enterKeyHint={choosing ? 'next' : 'done'}
        onSubmitEditing={() =>
          choosing ? repeatRef.current?.focus() : void submit()
        }
      />
      {choosing && (
        <TextField
          {...field('repeat')}
          ref={repeatRef}
          label={t('backup.passphrase.repeat')}
          enterKeyHint="done"
          onSubmitEditing={() => void submit()}
        />
      )}
      <View style={styles.actions}>
        <Button
          variant="text"
          icon={shown ? 'hide' : 'show'}
          label={t(shown ? 'backup.passphrase.hide' : 'backup.passphrase.show')}
          onPress={() => setShown(!shown)}
        />
        <Button
          label={t('backup.passphrase.submit')}
          disabled={busy}
          aria-busy={busy}
          onPress={() => void submit()}
          style={styles.submit}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingHorizontal: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  submit: { flexGrow: 1 },
});
