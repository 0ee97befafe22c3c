import { toastFailure } from '../../contexts/display/toast';
import { useMe, useSaveProfile } from '../../hooks/account/useMe';
import { useAction } from '../../hooks/ui/useAction';
import type { Centre } from '../../types/api/centres';
import { IconButton } from '../primitives/Button';

export function FavouriteStar({ centre: { id, name } }: { centre: Centre }) {
  const isFavourite = useMe().favouriteCentreId === id;
  const saveProfile = useSaveProfile();
  const { run, isBusy } = useAction();
  const toggle = () => saveProfile({ favouriteCentreId: isFavourite ? null : id }).catch(toastFailure);
  return (
    <IconButton
      icon="star"
      label={isFavourite ? `Remove ${name} as favourite` : `Make ${name} your favourite`}
      color={isFavourite ? 'accent' : 'muted'}
      isFilled={isFavourite}
      writes
      isBusy={isBusy}
      onPress={() => run(toggle)}
    />
  );
}
