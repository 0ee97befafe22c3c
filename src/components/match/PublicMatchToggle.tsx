import { Toggle } from '../primitives/Toggle';

export const PublicMatchToggle = (props: { isOn: boolean; onValueChange(isOn: boolean): void }) => (
  <Toggle
    label="Make match public"
    hint="Anyone can find it and join. Otherwise only people with your link can."
    {...props}
  />
);
