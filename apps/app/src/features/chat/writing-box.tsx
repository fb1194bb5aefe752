import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import type { Draft } from '@/data';
import { fontFamily, IconButton, makeStyles, useTheme, type TextInputHandle } from '@/ui';

interface WritingBoxProps {
  ref?: Ref<TextInputHandle>;
  draft: Draft;
  label: string;
  placeholder: string;
  sendLabel: string;
  /** Resolves to whether it was saved. If not, the text comes back. */
  onSend: (text: string) => Promise<boolean>;
  /** There is something to send even with no text. */
  hasMore?: boolean;
  isNote?: boolean;
  autoFocus?: boolean;
  /** Above the text, and a row of tools under it. */
  above?: ReactNode;
  tools?: ReactNode;
}

export function WritingBox(props: WritingBoxProps): ReactNode {
  const {
    ref,
    draft: [text, setText],
    label,
    placeholder,
    sendLabel,
    onSend,
    hasMore,
    isNote,
    autoFocus,
    above,
    tools,
  } = props;
  const { colors, layout } = useTheme();
  const styles = useStyles();
  const canSend = text.trim() !== '' || hasMore === true;

  async function send() {
    if (!canSend) return;
    // Cleared at once, for they may already be typing the next one.
    setText('');
    if (!(await onSend(text))) setText((typedSince) => text + typedSince);
  }

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    void send();
  }

  return (
    <View style={[styles.box, isNote && styles.note]}>
      {above}
      <View style={styles.line}>
        <TextInput
          ref={ref}
          multiline
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          autoFocus={autoFocus}
          value={text}
          onChangeText={setText}
          onKeyPress={layout.isTouch ? undefined : sendOnEnter}
          style={[styles.input, growsWithText]}
        />
        <IconButton
          icon={SendHorizontal}
          label={sendLabel}
          variant="primary"
          disabled={!canSend}
          onPress={send}
        />
      </View>
      {tools}
    </View>
  );
}

const growsWithText = Platform.select<object>({ web: { fieldSizing: 'content' } });

const useStyles = makeStyles(({ colors, radius, space, target, type }) => ({
  box: {
    padding: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  note: { backgroundColor: colors.warningSoft },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    ...type.body,
    fontFamily,
    flex: 1,
    minHeight: target,
    maxHeight: 160,
    paddingHorizontal: space.md,
    paddingVertical: (target - type.body.lineHeight) / 2 - 1,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.borderStrong,
    color: colors.text,
    backgroundColor: colors.raised,
  },
}));
