import { useLayoutEffect, useRef } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** Grows with its text. With a real keyboard Enter sends, and Shift+Enter starts a new line. */
export function MessageInput({ onSend, ...props }: TextInputProps & { onSend(): void }) {
  const input = useRef<TextInput>(null);
  useLayoutEffect(() => {
    const area = input.current as unknown as HTMLTextAreaElement;
    // Measuring lays out the whole page, which an empty box does not need.
    area.style.height = props.value ? '0' : '';
    if (props.value) area.style.height = `${area.scrollHeight + area.offsetHeight - area.clientHeight}px`;
  }, [props.value]);

  const sendOnEnter: TextInputProps['onKeyPress'] = (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || matchMedia('(pointer: coarse)').matches) return;
    event.preventDefault();
    onSend();
  };
  return <TextInput ref={input} multiline numberOfLines={1} onKeyPress={sendOnEnter} {...props} />;
}
