import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { RemoveMessageButton } from '../../components/chat/RemoveMessageButton';
import { formatAge } from '../../components/format';
import { ActionButton } from '../../components/primitives/ActionButton';
import { PagedList } from '../../components/primitives/Content';
import { Stack } from '../../components/primitives/layout';
import { Notice } from '../../components/primitives/Notice';
import { Screen } from '../../components/primitives/Screen';
import { Segments } from '../../components/primitives/Segments';
import { EmptyState } from '../../components/primitives/states';
import { Hint, Text } from '../../components/primitives/Text';
import { column, space } from '../../components/theme';
import { useModerationWrites, useComplaints, useSuspensions } from '../../hooks/people/useModeration';
import { useNow } from '../../hooks/ui/useNow';
import { DAY_MS } from '../../types/rules/dates';
import { plural } from '../../types/wording/phrases';
import { AccountCard } from './AccountCard';
import { FindAccount } from './FindAccount';

const daysUntil = (instant: string, now: number) =>
  Math.max(1, Math.round((Date.parse(instant) - now) / DAY_MS));

function OpenComplaints() {
  const query = useComplaints();
  const { dismiss } = useModerationWrites();
  const now = useNow();
  return (
    <PagedList
      query={query}
      firstItems={3}
      renderItem={({ id, account, reason, quote, messageId, reporterName, createdAt, keptUntil }) => (
        <AccountCard
          account={account}
          action={
            <ActionButton
              preset="secondary"
              isSmall
              label="Dismiss"
              fullLabel={`Dismiss the report about ${account.displayName}`}
              action={() => dismiss(id)}
            />
          }
        >
          <Stack>
            <Text>{reason}</Text>
            <Hint>
              Reported by {reporterName} · {formatAge(createdAt, now)}
            </Hint>
          </Stack>
          {quote && <Notice icon="chat" message={quote} />}
          {messageId && (
            <RemoveMessageButton
              messageId={messageId}
              preset="danger"
              isCompact
              fullLabel={`Remove message: ${account.displayName}`}
            />
          )}
          {quote && messageId === null && <Hint>The chat no longer shows this message.</Hint>}
          {keptUntil && (
            <Hint>{`The account was deleted. This report is erased in ${plural(daysUntil(keptUntil, now), 'day')}.`}</Hint>
          )}
        </AccountCard>
      )}
      empty={<EmptyState title="No open reports" message="When a player reports another, it waits here." />}
    />
  );
}

function Suspensions() {
  const query = useSuspensions();
  const now = useNow();
  return (
    <PagedList
      query={query}
      renderItem={({ id, account, reason, createdAt }) => (
        <AccountCard account={{ ...account, suspensionId: id }}>
          <Stack>
            <Text>{reason ?? 'The account was deleted. Its address stays suspended.'}</Text>
            <Hint>{formatAge(createdAt, now)}</Hint>
          </Stack>
        </AccountCard>
      )}
      empty={
        <EmptyState
          title="Nobody is suspended"
          message="Suspend an account from a report, or by its email."
        />
      }
    />
  );
}

const VIEWS = [
  { value: 'open', label: 'Open', Body: OpenComplaints },
  { value: 'suspended', label: 'Suspended', Body: Suspensions },
  { value: 'find', label: 'By email', Body: FindAccount },
];

export function ModerationScreen() {
  const [view, setView] = useState('open');
  return (
    <Screen title="Reports">
      <Stack style={[column, styles.views]}>
        <Segments label="Show" options={VIEWS} value={view} onValueChange={setView} />
      </Stack>
      {VIEWS.map(({ value, Body }) => value === view && <Body key={value} />)}
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: space.l, paddingBottom: space.s } });
