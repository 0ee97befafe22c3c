import { ClashNotice } from '../../components/centre/ClashNotice';
import { UnlistedNotice } from '../../components/centre/UnlistedNotice';
import { describeWeek } from '../../components/centre/week';
import { Button } from '../../components/primitives/Button';
import { Content } from '../../components/primitives/Content';
import { LinkRow } from '../../components/primitives/LinkRow';
import { Pill } from '../../components/primitives/Notice';
import { Screen } from '../../components/primitives/Screen';
import { Loaded } from '../../components/primitives/states';
import { Heading } from '../../components/primitives/Text';
import { useMe } from '../../hooks/account/useMe';
import { useCentreQuery, usePitches } from '../../hooks/centres/useCentres';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import type { ScreenProps } from '../../types/app/routes';
import { isSameEveryDay } from '../../types/rules/hours';
import { formatMoney } from '../../types/rules/money';

export function ManageCentreScreen({ route }: ScreenProps<'ManageCentre'>) {
  const { centreId } = route.params;
  const navigation = useAppNavigation();
  const isAdmin = useMe().role === 'admin';
  const centre = useCentreQuery(centreId);
  const pitches = usePitches(centreId);

  return (
    <Screen title="Manage centre" subtitle={centre.data?.name}>
      <Loaded query={centre}>
        {({ days, openTime, closeTime, slotMinutes, currency }) => (
          <Content>
            <UnlistedNotice centre={centre.data} />
            <ClashNotice centreId={centreId} />
            <LinkRow
              title="Hours and details"
              detail={`${isSameEveryDay(days) ? `${openTime}–${closeTime}` : 'Hours vary'} · ${slotMinutes}-minute slots`}
              onPress={() => navigation.navigate('EditCentre', { centreId })}
            />
            <LinkRow
              title="Hours by weekday"
              detail={isSameEveryDay(days) ? 'The same every day' : describeWeek(days).join('\n')}
              onPress={() => navigation.navigate('Hours', { centreId })}
            />
            <LinkRow
              title="Price bands"
              detail="Peak and off-peak prices, by weekday and time"
              onPress={() => navigation.navigate('Prices', { centreId })}
            />
            <LinkRow
              title="Closures"
              detail="Holidays and repairs"
              onPress={() => navigation.navigate('Closures', { centreId })}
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
