import { TextInput, type TextInputProps } from 'react-native';

/** A phone's field grows by itself, and its Return key starts a new line. */
export const MessageInput = ({ onSend: _, ...props }: TextInputProps & { onSend(): void }) => (
  <TextInput multiline {...props} />
);
