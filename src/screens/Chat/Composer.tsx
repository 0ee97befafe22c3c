import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useBoxStyle } from '../../components/primitives/Field';
import { Icon } from '../../components/primitives/Icon';
import { Row, Stack, Tap } from '../../components/primitives/layout';
import { Text } from '../../components/primitives/Text';
import { RADIUS, space, useColors } from '../../components/theme';
import { useAnnouncement } from '../../contexts/display/announcer';
import { MESSAGE_LENGTH } from '../../types/rules/limits';
import { readMessage } from '../../types/rules/readers';
import { MessageInput } from './MessageInput';

const COUNT_FROM = MESSAGE_LENGTH.max - 100;
const SAVE_AFTER_MS = 1000;

interface Props {
  draft: string;
  isDisabled: boolean;
  onDraft(text: string): void;
  onSend(text: string): void;
}

/** Saves after a pause in typing, and when the screen closes. */
function useSavedDraft(text: string, { draft, onDraft }: Pick<Props, 'draft' | 'onDraft'>) {
  const save = useEffectEvent(() => text !== draft && onDraft(text));
  useEffect(() => {
    const timer = setTimeout(() => save(), SAVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => () => void save(), []);
}

export function Composer({ isDisabled, onSend, ...saving }: Props) {
  const colors = useColors();
  const [text, setText] = useState(saving.draft);
  useSavedDraft(text, saving);

  const reading = readMessage(text);
  const length = [...text.normalize('NFC').trim()].length;
  const problem = length > 0 && 'problem' in reading ? reading.problem : undefined;
  useAnnouncement(problem);
  const canSend = !isDisabled && 'value' in reading;

  function send() {
    if (!canSend) return;
    onSend(reading.value);
    setText('');
  }

  return (
    <Stack gap="xs">
      {(problem !== undefined || length >= COUNT_FROM) && (
        <Row>
          <Stack grows>
            <Text preset="caption" color="danger" role="alert">
              {problem}
            </Text>
          </Stack>
          {length >= COUNT_FROM && (
            <Text preset="label" color={length > MESSAGE_LENGTH.max ? 'danger' : 'muted'}>
              {length} / {MESSAGE_LENGTH.max}
            </Text>
          )}
        </Row>
      )}
      <Row gap="s" style={styles.row}>
        <MessageInput
          aria-label="Message"
          aria-disabled={isDisabled}
          placeholder="Message"
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          editable={!isDisabled}
          value={text}
          onChangeText={setText}
          onSend={send}
          style={[
            useBoxStyle(problem),
            styles.input,
            { color: colors.text, outlineColor: colors.accent },
            isDisabled && { backgroundColor: colors.sunken, borderColor: colors.line },
          ]}
        />
        <Tap
          aria-label="Send"
          repeats
          disabled={!canSend}
          onPress={send}
          style={[styles.send, { backgroundColor: canSend ? colors.accent : colors.sunken }]}
        >
          <Icon name="send" color={canSend ? 'onAccent' : 'muted'} />
        </Tap>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: { flex: 1, fontSize: 16, lineHeight: 22, maxHeight: 136, paddingVertical: space.m },
  send: { width: 48, height: 48, borderRadius: RADIUS, alignItems: 'center', justifyContent: 'center' },
});
