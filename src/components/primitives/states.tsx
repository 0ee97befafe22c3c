import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useShowsFailure } from '../../contexts/display/shownFailures';
import { useIsOffline } from '../../contexts/network/connectivity';
import { useAction } from '../../hooks/ui/useAction';
import type { Failure } from '../../types/app/failure';
import { space, useColors } from '../theme';
import { Button } from './Button';
import { Stack } from './layout';
import { useOfflineWords } from './offlineWords';
import { PitchLines } from './PitchLines';
import { Text } from './Text';

export function EmptyState({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children?: ReactNode;
}) {
  return (
    <Stack gap="s" style={styles.state}>
      <View style={styles.drawing}>
        <PitchLines color="outline" inset={0} />
      </View>
      <Text preset="heading" role="heading" aria-level={2} style={styles.centred}>
        {title}
      </Text>
      <Text color="muted" style={styles.centred}>
        {message}
      </Text>
      <Stack gap="s" style={styles.actions}>
        {children}
      </Stack>
    </Stack>
  );
}

export interface Readable<Data> {
  data: Data | undefined;
  error: Failure | null;
  refetch(): Promise<unknown>;
}

/** What stands in for data that is not there: why it failed, that the phone is offline, or a spinner. */
export function Pending({ query: { error, refetch } }: { query: Omit<Readable<unknown>, 'data'> }) {
  const colors = useColors();
  const isOffline = useIsOffline();
  const words = useOfflineWords();
  const retry = useAction();
  useShowsFailure(error);
  if (error?.isFinal) return <EmptyState title="Not available" message={error.message} />;
  if (isOffline) return <EmptyState title="Nothing saved here yet" message={words.unread} />;
  if (!error)
    return <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} style={styles.state} />;
  return (
    <EmptyState title="Could not load this" message={error.message}>
      <Button preset="secondary" label="Try again" isBusy={retry.isBusy} onPress={() => retry.run(refetch)} />
    </EmptyState>
  );
}

/** Cached data outranks a failed refresh, unless the server says that it is gone or forbidden. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Readable<Data>;
  children(data: Data): ReactNode;
}) {
  const data = query.error?.isFinal ? undefined : query.data;
  return data === undefined ? <Pending query={query} /> : children(data);
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  drawing: { width: 120, height: 72, marginBottom: space.s },
  centred: { textAlign: 'center', maxWidth: 320 },
  actions: { width: '100%', maxWidth: 280, marginTop: space.s },
});
