import { Button } from '../../components/Button';
import { ClashNotice } from '../../components/ClashNotice';
import { Content } from '../../components/Content';
import { formatMoney } from '../../components/format';
import { LinkRow } from '../../components/LinkRow';
import { Pill } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { Heading, Hint } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCentreQuery, usePitches } from '../../hooks/useCentres';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../types/routes';

export function ManageCentreScreen({ route }: ScreenProps<'ManageCentre'>) {
  const { centreId } = route.params;
  const navigation = useAppNavigation();
  const isAdmin = useMe().role === 'admin';
  const centre = useCentreQuery(centreId);
  const pitches = usePitches(centreId);

  return (
    <Screen title="Manage centre" subtitle={centre.data?.name}>
      <Loaded query={centre}>
        {({ openTime, closeTime, slotMinutes, currency }) => (
          <Content>
            <ClashNotice centreId={centreId} />
            <LinkRow
              title="Hours and details"
              detail={`${openTime}–${closeTime} · ${slotMinutes}-minute slots`}
              onPress={() => navigation.navigate('EditCentre', { centreId })}
            />
            {isAdmin && (
              <LinkRow
                title="Staff"
                detail="Who can run this centre"
                onPress={() => navigation.navigate('Staff', { centreId })}
              />
            )}
            <Heading>Pitches and prices</Heading>
            <Loaded query={pitches}>
              {(items) => (
                <>
                  {items.length === 0 && <Hint>Players can book as soon as the centre has a pitch.</Hint>}
                  {items.map(({ id, name, format, pricePerSlotCents, active }) => (
                    <LinkRow
                      key={id}
                      title={name}
                      detail={`${format} · ${formatMoney(pricePerSlotCents, currency)} a slot`}
                      onPress={() => navigation.navigate('EditPitch', { centreId, pitchId: id })}
                    >
                      {!active && <Pill tone="warning" label="Closed" />}
                    </LinkRow>
                  ))}
                  <Button
                    preset="secondary"
                    icon="plus"
                    label="Add a pitch"
                    writes
                    onPress={() => navigation.navigate('EditPitch', { centreId })}
                  />
                </>
              )}
            </Loaded>
          </Content>
        )}
      </Loaded>
    </Screen>
  );
}
